import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { projectPath } from '../scripts/expo.ts';

/** The Info.plist and Android manifest that `expo prebuild` would write. */
async function manifestsOf(project: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [projectPath('node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: projectPath(project), env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const removed = android.manifest.manifest['uses-permission'].flatMap(({ $ }) =>
    $['tools:node'] === 'remove' ? $['android:name'].split('.').at(-1) : [],
  );
  return { infoPlist: ios.infoPlist, entitlements: ios.entitlements, removed };
}

test.concurrent.each([
  ['frontend', ['SYSTEM_ALERT_WINDOW', 'ACTIVITY_RECOGNITION']],
  ['companion', ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
])(
  '%s has the scene manifest that iOS 27 needs, and drops the permissions it does not use',
  async (project, unused) => {
    const { infoPlist, entitlements, removed } = await manifestsOf(project);
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
    expect(entitlements).not.toHaveProperty('aps-environment');
    expect(removed).toEqual(expect.arrayContaining(unused));
  },
);
