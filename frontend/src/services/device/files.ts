import type { LocalFile } from '@batente/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { DeviceFiles } from '../services';
import { localFileAt, share } from './local-files';

async function pickPhoto(source: 'camera' | 'library'): Promise<LocalFile | null> {
  if (source === 'camera') await requestCameraPermissionsAsync();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [photo] = (await launch({ mediaTypes: 'images', quality: 0.9 })).assets ?? [];
  return photo ? localFileAt(photo.uri, photo.fileName ?? 'photo.jpg', photo.mimeType ?? 'image/jpeg') : null;
}

export const files: DeviceFiles = {
  async pick(source) {
    if (source === 'camera' || source === 'library') return pickPhoto(source);
    const type = source === 'document' ? ['image/*', 'application/pdf'] : '*/*';
    const [file] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
    return file ? localFileAt(file.uri, file.name, file.mimeType ?? 'application/octet-stream') : null;
  },
  async shrinkPhoto(photo, maxSide) {
    const editor = ImageManipulator.manipulate(photo.uri);
    const { width, height } = await editor.renderAsync();
    const scale = Math.min(1, maxSide / Math.max(width, height));
    const shrunk = await editor.resize({ width: Math.round(width * scale) }).renderAsync();
    const { uri } = await shrunk.saveAsync({ compress: 0.8 });
    return localFileAt(uri, photo.name.replace(/(\.\w+)?$/, '.jpg'), 'image/jpeg');
  },
  share,
};
