import type { peopleImportRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { exportPeople } from '../services/people-import/export.ts';
import * as imports from '../services/people-import/imports.ts';

export const peopleImportController: Controller<typeof peopleImportRoutes> = {
  previewPeopleImport: ({ context, actor, body }) => imports.previewPeopleImport(context, actor, body),
  getPeopleImport: ({ context, actor, params }) => imports.readPeopleImport(context, actor, params.id),
  mapPeopleImport: ({ context, actor, params, body }) =>
    imports.mapPeopleImport(context, actor, params.id, body.fields),
  commitPeopleImport: ({ context, actor, params, query }) =>
    imports.commitPeopleImport(context, actor, params.id, query),
  exportPeople: ({ context, actor, query }) => exportPeople(context, actor, query),
};
