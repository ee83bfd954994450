import { type AccessRows, ITS_HR } from './rows.ts';

export const rows: AccessRows = {
  listAuditEntries: { statuses: ITS_HR, input: ({ owner }) => ({ query: { personId: owner.id } }) },
};
