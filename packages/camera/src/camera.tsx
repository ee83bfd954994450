import { Camera as ExpoCamera } from 'expo-camera';
import type { ReactNode } from 'react';
import { CameraPicture } from './CameraPicture';
import { hasCamera } from './has-camera';
import type { Camera, FacePreviewProps, QrScannerProps } from './interfaces';

const FacePreview = (props: FacePreviewProps): ReactNode => <CameraPicture facing="front" {...props} />;

export const QrScanner = (props: QrScannerProps): ReactNode => <CameraPicture facing="back" {...props} />;

export const camera: Camera = {
  async requestAccess() {
    try {
      if (!(await hasCamera())) return 'unavailable';
      return (await ExpoCamera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
    } catch {
      return 'unavailable';
    }
  },
  FacePreview,
};
