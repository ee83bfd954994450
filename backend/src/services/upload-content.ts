import { ApiError, isPhoto, MAX_PHOTO_SIDE, type Upload } from '@batente/domain';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// A small file can unpack to gigabytes. Most photos are read a band of lines at a time, but an interlaced PNG,
// a progressive JPEG or a WebP is held whole, at up to 8 bytes a pixel.
const MAX_PIXELS = 70_000_000;
const MAX_PIXELS_HELD_WHOLE = 17_000_000;
const MAX_SIDE = 16_384;
const MAX_DRAWING_SECONDS = 10;

// No photo is read twice, and the cache would keep the last ones' pixels.
sharp.cache(false);

function isTooLarge({ width, height, format, isProgressive }: sharp.Metadata): boolean {
  const maxPixels = isProgressive || format === 'webp' ? MAX_PIXELS_HELD_WHOLE : MAX_PIXELS;
  return width * height > maxPixels || Math.max(width, height) > MAX_SIDE;
}

function refuseAsDamaged(): never {
  throw new ApiError('upload_damaged');
}

/** Only the pixels are carried over, turned upright, so GPS and every other tag are left behind. */
async function redrawn(bytes: Buffer): Promise<Buffer> {
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  if (isTooLarge(await photo.metadata().catch(refuseAsDamaged))) throw new ApiError('upload_too_many_pixels');
  return photo
    .autoOrient()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .timeout({ seconds: MAX_DRAWING_SECONDS })
    .toBuffer()
    .catch(refuseAsDamaged);
}

/** What is stored of a file. Its content decides its type, and its name's ending is made to agree. */
export async function fitForStorage(
  name: string,
  bytes: Buffer,
): Promise<Pick<Upload, 'name' | 'mimeType'> & { content: Buffer }> {
  const stem = name.replace(/\.[a-z]\w{1,3}$/i, '').trim() || 'file';
  // Some portals send blank lines ahead of a PDF, which every reader passes over.
  const start = Math.max(bytes.toString('latin1', 0, 1024).search(/\S/), 0);
  const mimeType = (await fileTypeFromBuffer(bytes.subarray(start)).catch(() => undefined))?.mime ?? '';
  if (mimeType === 'application/pdf') return { name: `${stem}.pdf`, mimeType, content: bytes };
  if (!isPhoto({ mimeType })) throw new ApiError('upload_wrong_type');
  if (!PHOTO_TYPES.includes(mimeType)) throw new ApiError('upload_photo_format');
  return { name: `${stem}.jpg`, mimeType: 'image/jpeg', content: await redrawn(bytes) };
}
