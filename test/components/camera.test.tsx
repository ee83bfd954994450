import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../frontend/src/services/device/camera';
import { captureFrame } from '../../frontend/src/services/device/camera-frames';
import type { CameraHandle } from '../../frontend/src/services/services';

jest.mock('../../frontend/src/services/device/camera-frames', () => ({
  quickestPictureSize: async () => '640x480',
  captureFrame: jest.fn(async () => ({ uri: 'frame' })),
}));

test('a frame that is asked for while the camera opens is taken once it is ready', async () => {
  const handle = createRef<CameraHandle>();
  await renderAsync(<camera.FacePreview ref={handle} />);
  const photo = handle.current?.takePhoto();
  expect(captureFrame).not.toHaveBeenCalled();

  await fireEventAsync(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  expect(await photo).toEqual({ uri: 'frame' });
});
