import type { DownloadedFile, LocalFile } from '@batente/domain';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';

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
  const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  return file;
}

/** Gives downloaded bytes an address that an image can show, until it is released. */
export function lendAddress({ bytes }: DownloadedFile): { uri: string; release(): void } {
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
