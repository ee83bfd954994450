import { createHash } from 'node:crypto';
import { cp, mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { build } from 'esbuild';
import { FACE_FILES } from '../../packages/engines/src/face/files.ts';
import type { EngineFiles } from '../../packages/engines/src/host/engine-files.ts';
import { OCR_FILES } from '../../packages/engines/src/ocr/files.ts';
import { PDF_FILES } from '../../packages/engines/src/pdf/files.ts';
import { projectPath } from '../expo.ts';

const ENGINES: [name: string, files: EngineFiles][] = [
  ['face', FACE_FILES],
  ['ocr', OCR_FILES],
  ['pdf', PDF_FILES],
];

/** Browsers run a script or WebAssembly only under its own type. */
const MEDIA_TYPES: Record<string, string> = { '.js': 'text/javascript', '.wasm': 'application/wasm' };

const enginesNamed = (only?: string): typeof ENGINES => ENGINES.filter(([name]) => name === (only ?? name));

async function scriptOf(engine: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`@batente/engines/entries/${engine}`],
    absWorkingDir: projectPath(),
    bundle: true,
    minify: true,
    target: ['chrome87', 'safari16'],
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** For browsers: a folder for each engine, or for `only` one, with its worker's script beside its files. */
export async function vendorEngines(folder: string, only?: string): Promise<void> {
  for (const [engine, files] of enginesNamed(only)) {
    for (const [name, source] of Object.entries(files))
      await cp(projectPath('node_modules', source), join(folder, engine, name));
    await writeFile(join(folder, engine, 'engine.js'), await scriptOf(engine));
  }
}

/**
 * Moves each engine of an exported web app into a folder named by its content, and tells the page where.
 * A page that stays open through an upgrade then cannot load the next version's engine.
 */
export async function pinEngines(webApp: string): Promise<void> {
  const pagePath = join(webApp, 'index.html');
  let page = await readFile(pagePath, 'utf8');
  const vendored = await readdir(join(webApp, 'vendor'));
  for (const [engine] of ENGINES.filter(([name]) => vendored.includes(name))) {
    const folder = join(webApp, 'vendor', engine);
    const names = (await readdir(folder)).sort();
    const hash = createHash('sha256');
    for (const name of names) hash.update(await readFile(join(folder, name)));
    const version = hash.digest('hex').slice(0, 16);
    await mkdir(join(folder, version));
    for (const name of names) await rename(join(folder, name), join(folder, version, name));
    page = page.replace('</head>', `<meta name="${engine}-engine" content="${version}/"></head>`);
  }
  await writeFile(pagePath, page);
}

async function inlined([name, source]: [string, string]): Promise<string> {
  const mediaType = MEDIA_TYPES[extname(name)] ?? 'application/octet-stream';
  const base64 = await readFile(projectPath('node_modules', source), 'base64');
  return `<script type="text/plain" id="${name}">data:${mediaType};base64,${base64}</script>`;
}

/**
 * For phones: one page for each engine, or for `only` one, with everything inside it, since WebViews differ on
 * whether a local page may read other files. Its content policy shuts it off from the network.
 */
export async function packEnginePages(
  folder = projectPath('packages/engines/dist'),
  only?: string,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const [engine, files] of enginesNamed(only)) {
    const script = await scriptOf(engine);
    const digest = createHash('sha256').update(script).digest('base64');
    const policy = `default-src data: blob:; script-src 'sha256-${digest}' 'wasm-unsafe-eval' data:`;
    const page = [
      '<!doctype html><meta charset="utf-8">',
      `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
      ...(await Promise.all(Object.entries(files).map(inlined))),
      `<script>${script}</script>`,
    ];
    await writeFile(join(folder, `${engine}.html`), page.join('\n'));
  }
}
