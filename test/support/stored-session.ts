import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { projectPath } from '../../scripts/expo.ts';

const [secureStoreScript] = buildSync({
  entryPoints: [projectPath('packages/client/src/secure-store.web.ts')],
  bundle: true,
  write: false,
  globalName: 'client',
}).outputFiles;

/** Leaves a device as if its person had signed in earlier, which is quicker than the sign-in screen. */
export async function storeSession(page: Page, token: string, key = 'token') {
  await page.goto('/manifest.json');
  await page.evaluate(
    `${secureStoreScript.text}
    localStorage.setItem('device-id', 'browser-' + crypto.randomUUID().slice(0, 13));
    client.secureStore.write('${key}', ${JSON.stringify(token)});`,
  );
}
