import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import staticFiles from '@fastify/static';
import type { Browser, Page } from '@playwright/test';
import fastify from 'fastify';
import { addSecurityHeaders } from '../../backend/src/http/security-headers.ts';
import { devSettings } from '../../dev/server/settings.ts';
import { enginesOn } from '../../packages/engines/src/engines.ts';
import type { EngineName, Host } from '../../packages/engines/src/host/link.ts';
import { createPageBridge, PAGE_READY } from '../../packages/engines/src/host/page-bridge.ts';
import { packEnginePages, vendorEngines } from '../../scripts/vendor/engines.ts';

/** The app's side of the engines in this process, with a Chromium tab in the place of each WebView. */
async function enginesInTabs(
  browser: Browser,
  {
    offline,
    load,
    cleanUp,
  }: { offline: boolean; load(page: Page, name: EngineName): Promise<unknown>; cleanUp(): Promise<unknown> },
) {
  const context = await browser.newContext({ offline });
  const requests: string[] = [];
  await context.route(/^http/, (route) => {
    requests.push(route.request().url());
    return route.fallback();
  });

  const host: Host = {
    readableUri: async (uri) => uri,
    start(name, onLost) {
      const bridge = createPageBridge();
      const opening = context.newPage();
      opening
        .then(async (page) => {
          const send = (data: string) =>
            page
              .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), data)
              .catch(onLost);
          page.on('close', onLost).on('pageerror', onLost);
          await page.exposeFunction('toApp', (text: string) => bridge.receive(text, send));
          await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void toApp(text) }');
          await load(page, name);
        })
        .catch(onLost);
      return {
        endpoint: bridge.endpoint,
        stop: () => void opening.then((page) => page.close()).catch(onLost),
      };
    },
  };
  return {
    ...enginesOn(host),
    host,
    context,
    /** Every HTTP address that was asked for. */
    requests,
    async close() {
      await context.close();
      await cleanUp();
    },
  };
}

/** The pages that phones get, opened from `file://` with no network. Photos are `data:` addresses. */
export async function openPhoneEngines(browser: Browser, only?: EngineName) {
  const folder = await mkdtemp(join(tmpdir(), 'batente-engines-'));
  await packEnginePages(folder, only);
  return enginesInTabs(browser, {
    offline: true,
    load: (page, name) => page.goto(pathToFileURL(join(folder, `${name}.html`)).href),
    cleanUp: () => rm(folder, { recursive: true }),
  });
}

/** The workers that browsers get, served under the production content policy. Photos are `data:` addresses. */
export async function openWebEngines(browser: Browser, only?: EngineName) {
  const folder = await mkdtemp(join(tmpdir(), 'batente-engines-'));
  await vendorEngines(folder, only);
  const http = fastify();
  await addSecurityHeaders(http, devSettings({ DATABASE_URL: 'postgres://unused' }));
  await http.register(staticFiles, { root: folder, prefix: '/vendor' });
  http.get('/', (_request, reply) => reply.type('text/html').send('<!doctype html>'));
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  const engines = await enginesInTabs(browser, {
    offline: false,
    async load(page, name) {
      await page.goto(url);
      await page.evaluate(`{
        const worker = new Worker('/vendor/${name}/engine.js');
        worker.onerror = () => { throw new Error('The worker failed.') };
        worker.onmessage = ({ data }) => toApp(JSON.stringify(data));
        document.addEventListener('message', ({ data }) => worker.postMessage(JSON.parse(data)));
        toApp('${PAGE_READY}');
      }`);
    },
    cleanUp: () => http.close().then(() => rm(folder, { recursive: true })),
  });
  return { ...engines, url };
}
