import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { exportApp, projectPath } from './expo.ts';
import { packEnginePages, pinEngines } from './vendor/engines.ts';
import { vendorInto } from './vendor/index.ts';

/** The server sends these as they are, instead of compressing the same file for every phone. */
async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    /\.(js|css|html|json|wasm|bin|ttf)$/.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path), { level: 9 }));
    }),
  );
}

/** `base` is the address that the folder is served at. */
async function addServiceWorker(folder: string, base: string, importScripts: string[] = []): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: join(folder, 'sw.js'),
    globPatterns: ['**/*'],
    // OCR serves an upload, which needs the network anyway.
    globIgnores: ['metadata.json', 'vendor/{ocr,pdf}/**'],
    maximumFileSizeToCacheInBytes: 30e6,
    navigateFallback: `${base}index.html`,
    navigateFallbackDenylist: base === '/' ? [/^\/(api|companion)\b/] : [],
    importScripts,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

const targets: Record<string, () => Promise<void>> = {
  async web() {
    await vendorInto(projectPath('frontend'));
    const folder = await exportApp(projectPath('frontend'), 'web');
    await pinEngines(folder);
    await build({
      entryPoints: [projectPath('frontend/src/reload-first-release.ts')],
      bundle: true,
      outdir: folder,
    });
    await addServiceWorker(folder, '/', ['reload-first-release.js']);
    await precompress(folder);
  },
  async companion() {
    await vendorInto(projectPath('companion'), 'face');
    const folder = await exportApp(projectPath('companion'), 'web');
    await pinEngines(folder);
    await addServiceWorker(folder, '/companion/');
    await precompress(folder);
  },
  engines: packEnginePages,
  async phones() {
    await packEnginePages();
    for (const project of ['frontend', 'companion']) {
      for (const platform of ['android', 'ios'] as const) await exportApp(projectPath(project), platform);
    }
  },
};

for (const name of process.argv.slice(2)) {
  const buildTarget = targets[name];
  if (!buildTarget) throw new Error(`"${name}" is not one of ${Object.keys(targets).join(', ')}.`);
  console.log(`Building ${name}…`);
  await buildTarget();
}
