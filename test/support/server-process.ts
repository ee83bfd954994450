import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { projectPath } from '../../scripts/expo.ts';
import { eventually } from './server.ts';

const { scripts } = JSON.parse(readFileSync(projectPath('package.json'), 'utf8'));
const [startVariables, startCommand] = scripts.start.replace('exec env ', '').split(' node ');
const START_ENVIRONMENT = Object.fromEntries(startVariables.split(' ').map((pair) => pair.split('=')));
const START_ARGUMENTS: string[] = startCommand.split(' ');

/** The same Node options, with another entry. */
export const startArgumentsFor = (entry: string) => START_ARGUMENTS.with(-1, entry);

const { SERVER_BUNDLE } = process.env;
const SERVER_ARGUMENTS = SERVER_BUNDLE
  ? [...START_ARGUMENTS.slice(0, START_ARGUMENTS.indexOf('--import')), SERVER_BUNDLE]
  : START_ARGUMENTS;

/** Runs what `npm start` runs, with these settings and no others. */
export function spawnServer(settings: Record<string, string | undefined>, nodeArguments = SERVER_ARGUMENTS) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: projectPath(),
    env: { PATH: process.env.PATH, ...START_ENVIRONMENT, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const leaveNoOrphan = () => child.kill('SIGKILL');
  process.once('exit', leaveNoOrphan);
  let running = true;
  const exitCode = once(child, 'close').then(([code]) => {
    running = false;
    process.off('exit', leaveNoOrphan);
    return code as number | null;
  });

  return {
    url: `http://127.0.0.1:${settings.PORT}`,
    pid: child.pid!,
    exitCode,
    logs: () => output,
    ready: () =>
      eventually(
        () => {
          if (!running) throw new Error(`The server ended:\n${output}`);
          return /listening at/.test(output);
        },
        'the server to listen',
        120_000,
      ),
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServer>;
