import type { legalFileRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { exportFile, summarizeExport } from '../services/legal-files/exports.ts';
import * as imports from '../services/legal-files/imports.ts';
import { exportInspection } from '../services/legal-files/inspection.ts';
import { readRecord671, startRecord671 } from '../services/legal-files/record-671.ts';
import { printReceipt } from '../services/punches.ts';

export const legalFileController: Controller<typeof legalFileRoutes> = {
  exportAfd: ({ context, actor, query }) => exportFile(context, actor, 'afd', query),
  exportAfdt: ({ context, actor, query }) => exportFile(context, actor, 'afdt', query),
  exportAcjef: ({ context, actor, query }) => exportFile(context, actor, 'acjef', query),
  exportAej: ({ context, actor, query }) => exportFile(context, actor, 'aej', query),
  exportInspection: ({ context, actor, query }) => exportInspection(context, actor, query),
  getReceiptPdf: ({ context, actor, params }) => printReceipt(context, actor, params.id),
  getRecord671: ({ context, actor, params }) => readRecord671(context, actor, params.id),
  startRecord671: ({ context, actor, params, body }) => startRecord671(context, actor, params.id, body),
  summarizeExport: ({ context, actor, query }) => summarizeExport(context, actor, query),
  previewImport: ({ context, actor, body }) => imports.previewImport(context, actor, body),
  commitImport: ({ context, actor, params }) => imports.commitImport(context, actor, params.id),
  getImport: ({ context, actor, params }) => imports.readImport(context, actor, params.id),
  listImports: ({ context, actor, query }) => imports.listImports(context, actor, query),
};
