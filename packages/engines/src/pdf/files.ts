import type { EngineFiles } from '../host/engine-files.ts';

export const PDF_FILES = {
  'LICENSE-unpdf.txt': 'unpdf/LICENSE',
  'LICENSE-pdfjs.txt': 'unpdf/dist/licenses/LICENSE_PDFJS',
} satisfies EngineFiles;
