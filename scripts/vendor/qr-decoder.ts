import { cp } from 'node:fs/promises';
import { join } from 'node:path';

/** expo-camera would otherwise fetch its web decoder from a CDN. */
export async function vendorQrDecoder(folder: string): Promise<void> {
  await cp(
    new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    join(folder, 'zxing_reader.wasm'),
  );
}
