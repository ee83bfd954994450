import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { ApiError, type ErrorCode } from '@batente/domain';
import { createWorkLimit } from '../work-limit.ts';
import type { Sheet } from './parse.ts';

const MAX_HEAP_MB = 256;
const MAX_READING_MS = 15_000;
const MAX_TEXT_BYTES = 32 * 1024 * 1024;

const reading = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 8000 });

async function parseInOwnProcess(bytes: Buffer): Promise<Sheet[] | ErrorCode> {
  const running = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MB}`, '--import', 'tsx', 'parse-process.ts'],
    { cwd: import.meta.dirname, timeout: MAX_READING_MS, killSignal: 'SIGKILL', maxBuffer: MAX_TEXT_BYTES },
  );
  // The process may end before it has taken the whole file, and its exit says why.
  running.child.stdin?.on('error', () => undefined).end(bytes);
  try {
    return JSON.parse((await running).stdout);
  } catch (error) {
    const { signal, code } = error as ExecFileException;
    if (signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return 'spreadsheet_too_large';
    throw error;
  }
}

/**
 * Reads an XLSX or a CSV. That is done in another process, with limits on its memory and time, because a file of
 * 2 kB with one cell in the far corner asks for billions of cells.
 */
export async function readSpreadsheet(callerId: string, bytes: Buffer): Promise<Sheet[]> {
  const answer = await reading(callerId, () => parseInOwnProcess(bytes));
  if (typeof answer === 'string') throw new ApiError(answer);
  return answer;
}
