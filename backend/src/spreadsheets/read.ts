import { ApiError, type ErrorCode } from '@batente/domain';
import { createWorkLimit } from '../work-limit.ts';
import { runInOwnProcess } from './own-process.ts';
import { isXlsx, parseSpreadsheet } from './parse.ts';
import type { Sheet } from './sheet.ts';

const LIMITS = { heapMb: 256, outputMb: 32 };

// Starting a process takes far longer than reading a small company's CSV. Blank or uneven lines are slow to read.
const MAX_IN_THIS_PROCESS = { bytes: 4 * 1024, lines: 100 };

const reading = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 8000 });

const isSmallCsv = (bytes: Buffer): boolean =>
  !isXlsx(bytes) &&
  bytes.length <= MAX_IN_THIS_PROCESS.bytes &&
  bytes.toString('latin1').split(/\r\n?|\n/).length <= MAX_IN_THIS_PROCESS.lines;

/** Memory and time are limited there, because an XLSX of 2 kB with one cell in the far corner asks for billions of cells. */
async function parseInOwnProcess(callerId: string, bytes: Buffer): Promise<Sheet[] | ErrorCode> {
  const output = await reading(callerId, () => runInOwnProcess(['parse-process.ts'], bytes, LIMITS));
  return JSON.parse(output.toString());
}

/** Reads an XLSX or a CSV. */
export async function readSpreadsheet(callerId: string, bytes: Buffer): Promise<Sheet[]> {
  const answer = isSmallCsv(bytes) ? await parseSpreadsheet(bytes) : await parseInOwnProcess(callerId, bytes);
  if (typeof answer === 'string') throw new ApiError(answer);
  return answer;
}
