import type { Photo } from '@batente/engines';
import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

const FRAME_SHORT_SIDE = 480;

/** The smallest still that is large enough, since a full-size one takes a cheap phone about a second. */
export async function quickestPictureSize(camera: CameraView): Promise<string | undefined> {
  const shortSide = (size: string): number => Math.min(...size.split('x').map(Number));
  const sizes = await camera.getAvailablePictureSizesAsync().catch(() => []);
  return sizes
    .filter((size) => shortSide(size) >= FRAME_SHORT_SIDE)
    .sort((a, b) => shortSide(a) - shortSide(b))[0];
}

export async function captureFrame(camera: CameraView): Promise<Photo> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const shortSide = picture.width < picture.height ? 'width' : 'height';
  const editor = ImageManipulator.manipulate(picture).resize({ [shortSide]: FRAME_SHORT_SIDE });
  const frame = await editor.renderAsync();
  const { uri, base64 } = await frame.saveAsync({ base64: true, compress: 0.85 });
  // No picture of a face stays on the phone.
  new File(uri).delete();
  for (const nativeObject of [picture, editor, frame]) nativeObject.release();
  return { uri: `data:image/jpeg;base64,${base64}` };
}
