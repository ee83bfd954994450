import {
  type AccessRows,
  ANY_HR,
  ANY_STAFF,
  ANY_SUPERVISOR,
  ITS_HR,
  ITS_SUPERVISOR,
  type World,
} from './rows.ts';

const MONDAY = '2030-01-07';
const day = ({ owner }: World) => ({ params: { id: owner.id, date: MONDAY } });
const changes = ({ owner }: World) => ({
  body: { changes: [{ personId: owner.id, date: MONDAY, shift: null }] },
});
const ITS_MANAGERS = { statuses: ITS_HR, supervisors: ITS_SUPERVISOR };

export const rows: AccessRows = {
  getRota: {
    statuses: ANY_STAFF,
    supervisors: ANY_SUPERVISOR,
    input: () => ({ query: { from: MONDAY, to: MONDAY } }),
  },
  setShift: { ...ITS_MANAGERS, input: (world) => ({ ...day(world), body: { shift: null } }) },
  resetShift: {
    ...ITS_MANAGERS,
    async input(world) {
      await world.hr.api.changeShifts(changes(world));
      return day(world);
    },
  },
  changeShifts: { ...ITS_MANAGERS, input: changes },
  remindOverdue: {
    statuses: ANY_HR,
    supervisors: ANY_SUPERVISOR,
    // Whether anyone is overdue depends on the hour, so the log is checked with the dashboard's tests.
    changesNothing: true,
    input: () => ({ body: { personIds: [] } }),
  },
  checkShifts: { ...ITS_MANAGERS, changesNothing: true, input: changes },
};
