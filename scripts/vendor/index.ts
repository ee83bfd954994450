import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { vendorEngines } from './engines.ts';
import { vendorQrDecoder } from './qr-decoder.ts';

/** Puts the engines, their models and the QR decoder where an Expo project serves them from. */
export async function vendorInto(project: string, onlyEngine?: string): Promise<void> {
  const folder = join(project, 'public/vendor');
  await rm(folder, { recursive: true, force: true });
  await Promise.all([vendorEngines(folder, onlyEngine), vendorQrDecoder(folder)]);
}
