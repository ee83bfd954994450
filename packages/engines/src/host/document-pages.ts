/* eslint-disable @typescript-eslint/no-require-imports -- Metro packs an asset where it is required. */
import type { PackedPages } from './link.ts';

export const DOCUMENT_PAGES: PackedPages = {
  ocr: require('../../dist/ocr.html'),
  pdf: require('../../dist/pdf.html'),
};
