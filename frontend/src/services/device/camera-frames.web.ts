import type { CameraView } from 'expo-camera';
import type { Photo } from '../engines';

export async function hasCamera(): Promise<boolean> {
  return (await navigator.mediaDevices.enumerateDevices()).some((device) => device.kind === 'videoinput');
}

/** A browser's stills are frames of its video, which is already small. */
export async function quickestPictureSize(): Promise<string | undefined> {
  return undefined;
}

export async function captureFrame(camera: CameraView): Promise<Photo> {
  const { uri } = await camera.takePictureAsync({ imageType: 'jpg', quality: 0.9 });
  return { uri };
}
