import { PromptOverlay } from '@batente/camera';
import { Notice, useTheme } from '@batente/ui';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Services } from '../services';
import { LanguageContext } from '../texts';
import { useClockTexts } from './texts';
import type { VisitControls } from './use-visit';

const CORNERS =
  'M50 140v-26q0-14 14-14h26M210 100h26q14 0 14 14v26M250 260v26q0 14-14 14h-26M90 300h-26q-14 0-14-14v-26';
const RETRY_MS = 10_000;

interface Props extends Pick<Services, 'camera'> {
  controls: VisitControls;
  width: number;
}

/** The camera stays open from the badge to the face and on to the next person, since opening it takes long. */
export function CameraPane({ camera, controls, width }: Props): ReactNode {
  const words = useClockTexts();
  const language = use(LanguageContext);
  const { colors } = useTheme();
  const [failedAt, setFailedAt] = useState<number>();
  // Nobody attends the device, so it keeps trying a camera that failed.
  const access = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: () => camera.requestAccess(),
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) =>
      (state.data !== 'granted' || state.dataUpdatedAt === failedAt) && RETRY_MS,
  });

  if (access.data && (access.data !== 'granted' || access.dataUpdatedAt === failedAt)) {
    const retry = { label: words.tryAgain, busy: access.isFetching, onPress: () => void access.refetch() };
    return (
      <View style={{ width: Math.max(width, 288) }}>
        <Notice tone="error" icon="camera-off-outline" title={words.noCamera.title} action={retry}>
          {words.noCamera.text}
        </Notice>
      </View>
    );
  }
  return (
    <View style={[styles.picture, { width, backgroundColor: colors.frame }]}>
      {access.data && (
        <camera.FacePreview
          ref={controls.camera}
          onCode={controls.onScanned}
          onFailure={() => setFailedAt(access.dataUpdatedAt)}
        />
      )}
      {controls.visit.stage === 'face' ? (
        <PromptOverlay progress={controls.progress} language={language} />
      ) : (
        <Svg viewBox="0 0 300 400" width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
          <Path d={CORNERS} fill="none" stroke={colors.backdrop} strokeWidth={8} strokeLinecap="round" />
          <Path d={CORNERS} fill="none" stroke={colors.onFrame} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 3 / 4, borderRadius: 24, overflow: 'hidden' } });
