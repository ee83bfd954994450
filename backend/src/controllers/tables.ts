import type { tableRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { tableFile } from '../spreadsheets/write.ts';

export const tableController: Controller<typeof tableRoutes> = {
  exportTable: ({ actor, body }) => tableFile(actor, body),
};
