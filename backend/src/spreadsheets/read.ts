import { ApiError, type ErrorCode } from '@batente/domain';
import { createWorkLimit } from '../work-limit.ts';
import { runInOwnProcess } from './own-process.ts';
import type { Sheet } from './sheet.ts';

const LIMITS = { heapMb: 256, outputMb: 32 };

const reading = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 8000 });

/**
 * Reads an XLSX or a CSV. That is done in another process, with limits on its memory and time, because a file of
 * 2 kB with one cell in the far corner asks for billions of cells.
 */
export async function readSpreadsheet(callerId: string, bytes: Buffer): Promise<Sheet[]> {
  const output = await reading(callerId, () => runInOwnProcess(['parse-process.ts'], bytes, LIMITS));
  const answer: Sheet[] | ErrorCode = JSON.parse(output.toString());
  if (typeof answer === 'string') throw new ApiError(answer);
  return answer;
}
