import type { DownloadedFile, LocalFile } from '@batente/domain';

const TIME_TO_START_DOWNLOAD_MS = 60_000;

export async function localFileAt(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  const blob = await (await fetch(uri)).blob();
  return { uri, name, mimeType, blob, size: blob.size };
}

/** The browser scales the photo itself. Expo's manipulator does so in JavaScript, which freezes the page. */
export async function saveSmallerJpeg(uri: string, maxSide: number, quality: number): Promise<string> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxSide / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

/** Gives downloaded bytes an address that an image can show, until it is released. */
export function createFileUrl({ mimeType, bytes }: DownloadedFile): { uri: string; release(): void } {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function share(file: DownloadedFile): Promise<void> {
  const { uri, release } = createFileUrl(file);
  const link = document.createElement('a');
  link.href = uri;
  link.download = file.name;
  link.click();
  setTimeout(release, TIME_TO_START_DOWNLOAD_MS);
}

export const open = (file: DownloadedFile): Promise<void> => share(file);

export function eraseCopies(): void {
  // A page holds its files in memory only.
}
