import type { LocalFile } from '@batente/domain';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { DeviceFiles } from '../services';
import { eraseCopies, localFileAt, open, saveSmallerJpeg, share } from './local-files';

export class CameraDenied extends Error {}

async function photoIn({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  const [photo] = assets ?? [];
  return photo ? localFileAt(photo.uri, photo.fileName ?? 'photo.jpg', photo.mimeType ?? 'image/jpeg') : null;
}

async function pickPhoto(source: 'camera' | 'library'): Promise<LocalFile | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return photoIn(await launch({ mediaTypes: 'images', quality: 0.9 }));
}

export const files: DeviceFiles = {
  async pick(source) {
    if (source === 'camera' || source === 'library') return pickPhoto(source);
    const type = source === 'document' ? ['image/*', 'application/pdf'] : '*/*';
    const [file] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
    return file ? localFileAt(file.uri, file.name, file.mimeType || 'application/octet-stream') : null;
  },
  async shrinkPhoto({ uri, name }, maxSide) {
    return localFileAt(
      await saveSmallerJpeg(uri, maxSide, 0.85),
      name.replace(/(\.\w+)?$/, '.jpg'),
      'image/jpeg',
    );
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? photoIn(result) : null;
  },
  share,
  open,
  eraseCopies,
};
