import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { ApiError } from '@batente/domain';

interface Limits {
  heapMb: number;
  timeMs: number;
  outputMb: number;
}

/** Runs a script of this folder and gives its standard output. Passing a limit ends only that process. */
export async function runInOwnProcess(
  script: string,
  input: Buffer | string,
  limits: Limits,
): Promise<Buffer> {
  const running = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${limits.heapMb}`, '--import', 'tsx', script],
    {
      cwd: import.meta.dirname,
      encoding: 'buffer',
      timeout: limits.timeMs,
      killSignal: 'SIGKILL',
      maxBuffer: limits.outputMb * 1024 * 1024,
    },
  );
  // The process may end before it has taken all its input, and its exit says why.
  running.child.stdin?.on('error', () => undefined).end(input);
  try {
    return (await running).stdout;
  } catch (error) {
    const { signal, code } = error as ExecFileException;
    throw signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER'
      ? new ApiError('spreadsheet_too_large')
      : error;
  }
}
