import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { projectPath } from '../../scripts/expo.ts';

const publicFile = (name: string): Promise<Buffer> => readFile(projectPath('companion/public', name));

/** Metro bundles any entry of the workspace. Asked with the dev app's options, it reuses what it built for that app. */
async function companionPage(metroUrl: string): Promise<string> {
  const devAppPage = await (await fetch(metroUrl)).text();
  const options = /index\.ts\.bundle(\?[^"]*)/.exec(devAppPage)?.[1];
  const script = `<script src="/companion/index.ts.bundle${options}" defer></script>`;
  return String(await publicFile('index.html')).replace('</body>', `${script}</body>`);
}

export function serveCompanionPage(http: FastifyInstance, metroUrl: string): void {
  for (const path of ['/companion', '/companion/'])
    http.get(path, async (_request, reply) => reply.type('text/html').send(await companionPage(metroUrl)));
  for (const name of ['manifest.json', 'icon-512.png'])
    http.get(`/companion/${name}`, () => publicFile(name));
}
