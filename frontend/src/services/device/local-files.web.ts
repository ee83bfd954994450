import type { DownloadedFile, LocalFile } from '@batente/domain';

const TIME_TO_START_DOWNLOAD_MS = 60_000;

export async function localFileAt(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  const blob = await (await fetch(uri)).blob();
  return { uri, name, mimeType, blob, size: blob.size };
}

export async function share({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_DOWNLOAD_MS);
}
