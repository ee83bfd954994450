import type { Photo } from '@batente/engines';
import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** The next frame, unmirrored. It waits for a camera that is still opening, and fails if it did not open. */
  takePhoto(): Promise<Photo>;
}

export interface QrScannerProps {
  /** May be called many times for one code. */
  onCode(code: string): void;
  /** The camera or the decoder did not start. */
  onFailure(): void;
}

/** With `onCode` it also reads QR codes, so that one open camera serves a badge and then a face. */
export interface FacePreviewProps extends Partial<QrScannerProps> {
  ref?: Ref<CameraHandle>;
}

export interface CameraPictureProps extends FacePreviewProps {
  facing: 'front' | 'back';
}

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface Camera {
  requestAccess(): Promise<CameraAccess>;
  /** The front camera's picture, as in a mirror. It fills its parent and is on for as long as it is mounted. */
  FacePreview: ComponentType<FacePreviewProps>;
}
