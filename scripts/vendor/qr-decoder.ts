import { cp } from 'node:fs/promises';
import { join } from 'node:path';

/** The web decoder would otherwise fetch this from a CDN. */
export async function vendorQrDecoder(folder: string): Promise<void> {
  await cp(
    new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    join(folder, 'zxing_reader.wasm'),
  );
}
