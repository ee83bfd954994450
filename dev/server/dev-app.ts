import { cp } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { projectPath } from '../../scripts/expo.ts';
import { vendorInto } from '../../scripts/vendor/index.ts';

export const DEV_APP = projectPath('dev/app');

/** Expo serves static files only from inside a project, so the dev app gets its own copy. */
export async function prepareDevApp(): Promise<void> {
  await cp(projectPath('frontend/public'), join(DEV_APP, 'public'), {
    recursive: true,
    filter: (path) => basename(path) !== 'vendor',
  });
  await vendorInto(DEV_APP);
}
