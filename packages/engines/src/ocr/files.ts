import type { EngineFiles } from '../host/engine-files.ts';

// Every browser and WebView that has OffscreenCanvas also has WebAssembly's SIMD, so one core serves all.
export const OCR_FILES = {
  'tesseract-worker.js': 'tesseract.js/dist/worker.min.js',
  'tesseract-core.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'por.traineddata.gz': '@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz',
  'LICENSE-tesseract.txt': 'tesseract.js-core/LICENSE',
  'LICENSE-worker.txt': 'tesseract.js/dist/worker.min.js.LICENSE.txt',
} satisfies EngineFiles;
