import { type AccessRows, ANY_HR, ANY_SUPERVISOR } from './rows.ts';

export const rows: AccessRows = {
  exportTable: {
    statuses: ANY_HR,
    supervisors: ANY_SUPERVISOR,
    changesNothing: true,
    input: () => ({ body: { name: 'Leave', format: 'xlsx', headers: ['Name'], rows: [['Ana']] } }),
  },
};
