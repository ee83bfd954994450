// Run after `npm run build`, `npm run build:phones` and the browser tests, which export the dev app.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { STAND_IN_ENGINE } from '../dev/standins/world.ts';
import { projectPath } from '../scripts/expo.ts';

const DEV_MARKERS = [STAND_IN_ENGINE, '@batente.test', 'Dev panel', 'dev-scene', 'scanQrCode'];

function markersIn(project: string, platform: string) {
  const folder = projectPath(project, 'dist', platform);
  const bundles = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /\.(js|hbc)$/.test(name),
  );
  assert(bundles.length > 0, `${project} has no ${platform} bundle.`);
  const code = Buffer.concat(bundles.map((name) => readFileSync(join(folder, name))));
  return DEV_MARKERS.filter((marker) => code.includes(marker));
}

assert.deepEqual(markersIn('dev/app', 'web'), DEV_MARKERS, 'The markers no longer identify the dev app.');
for (const project of ['frontend', 'companion']) {
  for (const platform of ['web', 'android', 'ios']) {
    assert.deepEqual(
      markersIn(project, platform),
      [],
      `The ${platform} bundle of ${project} holds dev code.`,
    );
  }
}
console.log('No production bundle holds a stand-in, a test login or the dev panel.');
