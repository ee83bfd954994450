import crc16ccitt from 'crc/calculators/crc16ccitt';
import crc16kermit from 'crc/calculators/crc16kermit';
import crc16modbus from 'crc/calculators/crc16modbus';
import { writeLatin1 } from './fields.ts';

/** Whether a line ends in the checksum of the rest of it. */
export type Checksum = (line: string) => boolean;

const CRC_WIDTH = 4;
/** Below this share of lines, a variant fits only by chance. */
const MIN_SHARE = 0.1;

const scratch = new Uint8Array(512);

function bytesOf(text: string, length: number): Uint8Array {
  writeLatin1(scratch, 0, length, text);
  return scratch.subarray(0, length);
}

/** The variant that ordinance 671 prescribes. */
export function crcOf(text: string): string {
  return crc16kermit(bytesOf(text, text.length)).toString(16).toUpperCase().padStart(CRC_WIDTH, '0');
}

const VARIANTS = [crc16kermit, crc16modbus, crc16ccitt].map((crc16): Checksum => (line) => {
  const length = line.length - CRC_WIDTH;
  return crc16(bytesOf(line, length)) === Number(`0x${line.slice(length).trim()}`);
});

/** Makers use different CRC-16s, so the one that fits most of a recorder's lines is taken for its own. */
export function checksumFitting(lines: string[]): Checksum | null {
  const fits = VARIANTS.map((variant) => lines.filter(variant).length);
  const most = Math.max(...fits);
  return most > lines.length * MIN_SHARE ? (VARIANTS[fits.indexOf(most)] ?? null) : null;
}
