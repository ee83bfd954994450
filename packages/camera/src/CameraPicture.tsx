import type { Photo } from '@batente/engines';
import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { captureFrame, quickestPictureSize } from './frames';
import type { CameraPictureProps } from './interfaces';

const READY_RETRY_MS = 100;
const READY_RETRIES = 80;
/** Every iPhone offers this size. Changing the size under a capture can crash the app, so it is set from the start. */
const IOS_PICTURE_SIZE = '640x480';

export function CameraPicture({ facing, ref, onCode, onFailure }: CameraPictureProps): ReactNode {
  const view = useRef<CameraView>(null);
  const status = useRef<'opening' | 'open' | 'failed'>('opening');
  const [pictureSize, setPictureSize] = useState(
    Platform.OS === 'ios' && facing === 'front' ? IOS_PICTURE_SIZE : undefined,
  );

  useImperativeHandle(ref, () => {
    // The camera says that it is ready a little before it can take a picture.
    async function takePhoto(retries = READY_RETRIES): Promise<Photo> {
      if (!view.current || status.current === 'failed') throw new Error('The camera is closed.');
      // Android never answers a request that comes before its camera is open,
      // and iOS can crash on one that comes while a call or the home screen has the camera.
      const frame =
        status.current === 'open' && AppState.currentState === 'active'
          ? captureFrame(view.current)
          : Promise.reject(new Error('The camera did not open.'));
      return frame.catch(async (error: unknown) => {
        if (retries === 0) throw error;
        await new Promise((resolve) => setTimeout(resolve, READY_RETRY_MS));
        return takePhoto(retries - 1);
      });
    }
    return { takePhoto };
  }, []);

  async function start(): Promise<void> {
    if (view.current && facing === 'front' && !pictureSize)
      setPictureSize(await quickestPictureSize(view.current));
    status.current = 'open';
  }

  function fail(): void {
    status.current = 'failed';
    onFailure?.();
  }

  return (
    <CameraView
      ref={view}
      facing={facing}
      animateShutter={false}
      pictureSize={pictureSize}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      onCameraReady={start}
      onMountError={fail}
      style={StyleSheet.absoluteFill}
    />
  );
}
