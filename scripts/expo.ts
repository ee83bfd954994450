import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

export const projectPath = (...parts: string[]): string => join(import.meta.dirname, '..', ...parts);

export function runExpo(project: string, args: string[]): ChildProcess {
  return spawn(process.execPath, [projectPath('node_modules/expo/bin/cli'), ...args], {
    cwd: project,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Exports a project into its `dist/<platform>`, and returns that folder. */
export async function exportApp(project: string, platform: 'web' | 'android' | 'ios'): Promise<string> {
  const folder = join(project, 'dist', platform);
  // Each worker spends seconds on warming up, so one for every core gains little. Metro would use only one of two.
  const workers = String(Math.min(Math.max(2, Math.floor(availableParallelism() / 2)), 8));
  // Hermes ships no compiler for Linux on Arm.
  const plainJavaScript = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const [exitCode] = await once(
    runExpo(project, [
      'export',
      '--platform',
      platform,
      '--output-dir',
      folder,
      '--max-workers',
      workers,
      ...plainJavaScript,
    ]),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`The ${platform} export of ${project} failed.`);
  return folder;
}
