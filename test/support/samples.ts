import { resolve } from 'node:path';

const folder = process.env.SAMPLES_DIR;

/** Sample faces, documents and legal files are kept outside the repository. What needs them is skipped without them. */
export const hasSamples = Boolean(folder);
export const NO_SAMPLES = 'Skipped: SAMPLES_DIR is not set.';

export function samplePath(...parts: string[]) {
  if (!folder) throw new Error(NO_SAMPLES);
  return resolve(folder, ...parts);
}
