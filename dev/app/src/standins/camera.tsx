import type { Camera, FacePreviewProps } from '@batente/camera';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useScene } from '../scene';

let reader: FacePreviewProps['onCode'];

/** Shows a QR code to the front camera, if it is reading them. */
export const holdUpCode = (code: string): void => reader?.(code);

// Browser tests show badges through this.
Object.assign(globalThis, { holdUpCode });

function FacePreview({ ref, onCode }: FacePreviewProps): ReactNode {
  useEffect(() => {
    reader = onCode;
    return () => void (reader = undefined);
  });
  const atCamera = useScene((scene) => scene.atCamera);
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: useScene.getState().atCamera }) }), []);
  return (
    <Svg viewBox="0 0 300 400" width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Rect width={300} height={400} fill="#C9DCE8" />
      {atCamera !== 'nobody' && (
        <>
          <Ellipse
            cx={150}
            cy={420}
            rx={130}
            ry={115}
            fill={atCamera === 'stranger' ? '#8A3B32' : '#2F6F8F'}
          />
          <Ellipse cx={150} cy={175} rx={92} ry={108} fill="#3A2A22" />
          <Ellipse cx={150} cy={205} rx={80} ry={102} fill="#C68E66" />
          <Circle cx={120} cy={190} r={8} fill="#3A2A22" />
          <Circle cx={180} cy={190} r={8} fill="#3A2A22" />
          <Path d="M124 248q26 20 52 0" stroke="#3A2A22" strokeWidth={5} strokeLinecap="round" fill="none" />
        </>
      )}
    </Svg>
  );
}

/** Its "photos" only name who is at the camera. */
export const camera: Camera = {
  requestAccess: async () => (useScene.getState().atCamera === 'denied' ? 'denied' : 'granted'),
  FacePreview,
};
