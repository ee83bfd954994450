import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { type Sheet, sheetOf, TooLarge } from './sheet.ts';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

/** An archive may understate its sizes. Unpacking stops at the stated ones, and the reader gets only that much. */
function repacked(bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new TooLarge();
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

export async function parseXlsxFile(bytes: Buffer): Promise<Sheet[]> {
  return (await readExcelFile(repacked(bytes))).map(({ sheet, data }) => sheetOf(sheet, data));
}
