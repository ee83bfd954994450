import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ComponentProps, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '../engines';
import type { Camera } from '../services';
import { captureFrame, hasCamera, quickestPictureSize } from './camera-frames';

const READY_RETRY_MS = 100;
const READY_RETRIES = 80;

function FacePreview({ ref }: ComponentProps<Camera['FacePreview']>): ReactNode {
  const view = useRef<CameraView>(null);
  const isOpen = useRef(false);
  const [pictureSize, setPictureSize] = useState<string>();

  useImperativeHandle(ref, () => {
    // The camera says that it is ready a little before it can take a picture.
    async function takePhoto(retries = READY_RETRIES): Promise<Photo> {
      if (!view.current) throw new Error('The camera was closed.');
      // Android never answers a request that comes before its camera is open.
      const frame = isOpen.current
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
    if (view.current) setPictureSize(await quickestPictureSize(view.current));
    isOpen.current = true;
  }

  return (
    <CameraView
      ref={view}
      facing="front"
      animateShutter={false}
      pictureSize={pictureSize}
      onCameraReady={start}
      style={StyleSheet.absoluteFill}
    />
  );
}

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
