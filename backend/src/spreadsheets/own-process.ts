import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { ApiError } from '@batente/domain';

const MAX_RUN_MS = 60_000;

interface Limits {
  heapMb: number;
  outputMb: number;
}

/** Runs a script of this folder and gives its standard output. Passing a limit ends only that process. */
export async function runInOwnProcess(
  command: [script: string, ...args: string[]],
  input: Buffer | string,
  limits: Limits,
): Promise<Buffer> {
  const running = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${limits.heapMb}`, '--import', 'tsx', ...command],
    {
      cwd: import.meta.dirname,
      encoding: 'buffer',
      timeout: MAX_RUN_MS,
      killSignal: 'SIGKILL',
      maxBuffer: limits.outputMb * 1024 * 1024,
    },
  );
  // The process may end before it has taken all its input, and its exit says why.
  running.child.stdin?.on('error', () => undefined).end(input);
  try {
    return (await running).stdout;
  } catch (error) {
    const { signal, code, killed } = error as ExecFileException;
    if (code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') throw new ApiError('spreadsheet_too_large');
    // A file that is too large runs out of memory first. Time runs out when the machine is overloaded.
    if (signal) throw new ApiError(killed ? 'server_busy' : 'spreadsheet_too_large');
    throw error;
  }
}
