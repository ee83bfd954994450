import type { DownloadedFile, LocalFile } from '@batente/domain';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const DOWNLOADS = 'Downloads';
/** The cache's folders that we, the pickers and the camera write to. */
const FOLDERS_WITH_COPIES = [DOWNLOADS, 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Camera'];
/** Android unpacks the fonts and the engines' pages into the cache under this name. */
const APP_ASSET = /^ExponentAsset-/;
const GRANT_READ_URI_PERMISSION = 1;

export async function localFileAt(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  return { uri, name, mimeType, size: new File(uri).size };
}

export async function saveSmallerJpeg(uri: string, maxSide: number, quality: number): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const { width, height } = await editor.renderAsync();
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const smaller = await editor.resize({ width: Math.ceil(width * scale) }).renderAsync();
  return (await smaller.saveAsync({ compress: quality })).uri;
}

function writeToCache(name: string, bytes: Uint8Array): File {
  const file = new File(Paths.cache, DOWNLOADS, name.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  return file;
}

/** Gives downloaded bytes an address that an image can show, until it is released. */
export function createFileUrl({ bytes }: DownloadedFile): { uri: string; release(): void } {
  const file = writeToCache(randomUUID(), bytes);
  return {
    uri: file.uri,
    release() {
      // The system may empty the cache at any time.
      if (file.exists) file.delete();
    },
  };
}

export async function share({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  await shareAsync(writeToCache(name, bytes).uri, { mimeType });
}

/** An iPhone's share sheet previews a file, while Android's only offers apps that send it on. */
export async function open(file: DownloadedFile): Promise<void> {
  if (Platform.OS !== 'android') return share(file);
  const intent = {
    data: writeToCache(file.name, file.bytes).contentUri,
    type: file.mimeType,
    flags: GRANT_READ_URI_PERMISSION,
  };
  // It is refused on a phone that has no viewer for the type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => share(file));
}

export function eraseCopies(spared?: LocalFile): void {
  const folders = [Paths.cache, ...FOLDERS_WITH_COPIES.map((name) => new Directory(Paths.cache, name))];
  for (const folder of folders) {
    try {
      for (const entry of folder.exists ? folder.list() : [])
        if (entry instanceof File && !APP_ASSET.test(entry.name) && !spared?.uri.endsWith(entry.name))
          entry.delete();
    } catch {
      // The system may be emptying the cache at this moment. The next start tries again.
    }
  }
}
