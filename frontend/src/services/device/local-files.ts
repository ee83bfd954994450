import type { DownloadedFile, LocalFile } from '@batente/domain';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function localFileAt(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  return { uri, name, mimeType, size: new File(uri).size };
}

export async function share({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
