import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { projectPath } from '../../scripts/expo.ts';

// Metro bundles any entry of the workspace, so the one that serves the dev app serves the companion too.
const SCRIPT =
  '<script src="/companion/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true" defer></script>';

export function serveCompanionPage(http: FastifyInstance): void {
  const publicFile = (name: string): Promise<Buffer> => readFile(projectPath('companion/public', name));
  for (const path of ['/companion', '/companion/']) {
    http.get(path, async (_request, reply) =>
      reply
        .type('text/html')
        .send(String(await publicFile('index.html')).replace('</body>', `${SCRIPT}</body>`)),
    );
  }
  for (const name of ['manifest.json', 'icon-512.png'])
    http.get(`/companion/${name}`, () => publicFile(name));
}
