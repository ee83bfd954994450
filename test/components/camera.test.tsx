import { camera, type CameraHandle } from '@batente/camera';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';

const mockCaptureFrame = jest.fn(async () => ({ uri: 'frame' }));
jest.mock('../../packages/camera/src/frames', () => ({
  quickestPictureSize: async () => '800x600',
  captureFrame: () => mockCaptureFrame(),
}));

const handle = createRef<CameraHandle>();
const view = () => screen.UNSAFE_getByType(CameraView);

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  await renderAsync(<camera.FacePreview ref={handle} />);
});

test('a frame that is asked for while the camera opens is taken once it is ready', async () => {
  const photo = handle.current?.takePhoto();
  expect(mockCaptureFrame).not.toHaveBeenCalled();

  await fireEventAsync(view(), 'cameraReady');
  expect(await photo).toEqual({ uri: 'frame' });
});

test('no frame is taken while the app is not in front', async () => {
  await fireEventAsync(view(), 'cameraReady');
  AppState.currentState = 'inactive';
  const photo = handle.current?.takePhoto();
  expect(mockCaptureFrame).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  expect(await photo).toEqual({ uri: 'frame' });
});

test('only Android changes the size of its pictures once the camera is open', async () => {
  const sizes = [view().props.pictureSize];
  await fireEventAsync(view(), 'cameraReady');
  sizes.push(view().props.pictureSize);
  expect(sizes).toEqual(Platform.OS === 'ios' ? ['640x480', '640x480'] : [undefined, '800x600']);
});

test('a camera that cannot start fails the frame that waits for it', async () => {
  const failure = expect(handle.current?.takePhoto()).rejects.toThrow('The camera is closed.');
  await fireEventAsync(view(), 'mountError');
  await failure;
});
