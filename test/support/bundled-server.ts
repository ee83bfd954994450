import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { projectPath } from '../../scripts/expo.ts';

/** Leaves the libraries out, and lets each module find its files from where its source is. */
const ownSourceOnly: Plugin = {
  name: 'own-source-only',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^[^./]/ }, ({ path }) => (path.startsWith('@batente/') ? null : { external: true }));
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const meta = JSON.stringify({ url: pathToFileURL(path), dirname: dirname(path) });
      return {
        loader: 'ts',
        contents: (await readFile(path, 'utf8')).replaceAll('import.meta', `(${meta})`),
      };
    });
  },
};

/**
 * The tests of faults start the server some twenty times, and tsx would spend most of that on finding its modules.
 * The browser tests and the benchmarks start it from its source.
 */
export default async function setup() {
  const outfile = projectPath('backend/.cache/main.mjs');
  const entryPoints = [projectPath('backend/src/main.ts')];
  await build({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    plugins: [ownSourceOnly],
  });
  process.env.SERVER_BUNDLE = outfile;
}
