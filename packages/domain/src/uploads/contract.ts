import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Photos are kept at this many pixels on their longer side: an A4 page at about 250 dpi. */
export const MAX_PHOTO_SIDE = 3000;

/** Every photo is stored as a JPEG, whatever it arrived as. */
export const UPLOAD_TYPES = ['image/jpeg', 'application/pdf'] as const;

export const upload = z.object({
  id,
  name: z.string(),
  mimeType: z.enum(UPLOAD_TYPES),
  size: z.number(),
});
export type Upload = z.output<typeof upload>;

export function isPhoto(file: { mimeType: string }): boolean {
  return file.mimeType.startsWith('image/');
}

export const uploadRoutes = defineRoutes({
  createUpload: {
    method: 'POST',
    path: '/uploads',
    access: 'uploads.use',
    status: 201,
    summary: 'Store a photo or a PDF of up to 10 MB. It is deleted unless a record names it within a day',
    body: 'file',
    response: upload,
  },
  getUpload: {
    method: 'GET',
    path: '/uploads/:id',
    access: 'uploads.use',
    summary: 'A stored file, for its owner and HR',
    params: idParams,
    response: 'file',
  },
});

export const uploadErrors = defineErrors({
  upload_wrong_type: {
    status: 415,
    en: 'This file is not a photo or a PDF. Send a JPEG, PNG, WebP or PDF.',
    pt: 'Este arquivo não é uma foto nem um PDF. Envie um JPEG, PNG, WebP ou PDF.',
  },
  upload_photo_format: {
    status: 415,
    en: 'Photos in this format cannot be read here. Save it as a JPEG and send it again.',
    pt: 'Não é possível ler fotos neste formato. Salve como JPEG e envie de novo.',
  },
  upload_damaged: {
    en: 'This photo is damaged and cannot be opened. Take or choose another.',
    pt: 'Esta foto está danificada e não abre. Tire ou escolha outra.',
  },
  upload_too_many_pixels: {
    status: 413,
    en: 'This photo has too many pixels. Send a smaller one.',
    pt: 'A resolução desta foto é alta demais. Envie uma menor.',
  },
  server_busy: {
    status: 429,
    en: 'The server is busy with other files. Try again in a moment.',
    pt: 'O servidor está ocupado com outros arquivos. Tente de novo em instantes.',
  },
  upload_unavailable: {
    en: 'One of the files is no longer available. Remove it and attach it again.',
    pt: 'Um dos arquivos não está mais disponível. Remova e anexe de novo.',
  },
});
