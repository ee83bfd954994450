import PQueue from 'p-queue';
import { type Context, inTransaction } from '../../context.ts';
import { logFailure } from '../../logging.ts';
import {
  findUnstoredPeople,
  insertEmptyTimesheets,
  type StoredTimesheet,
  storeTimesheets,
} from '../../repositories/closed-timesheets.ts';
import {
  type ClosingRecord,
  findUnfinishedClosings,
  lockClosing,
  takeDaysLock,
  updateClosing,
} from '../../repositories/closings.ts';
import { type CompanyRow, findCompany } from '../../repositories/companies.ts';
import { companyScope } from '../../repositories/scope.ts';
import { packDays } from '../timesheet/closed-days.ts';
import { queueAnnouncement } from '../timesheet-reports/issue.ts';
import { findPeopleOfPeriod } from './open-items.ts';
import { readPayrollTotals } from './totals.ts';

const PEOPLE_PER_STEP = 500;

/** A step holds one connection while it reads through others, so a process takes one step at a time. */
const steps = new PQueue({ concurrency: 1 });
const underWay = new Map<string, Promise<void>>();

/** Lists the closing's people, once every write that did not see the closing has ended. */
async function listPeople(context: Context, closing: ClosingRecord): Promise<number> {
  const { db } = context;
  await takeDaysLock(db, closing.companyId);
  const company = await findCompany(db, closing.companyId);
  const people = await findPeopleOfPeriod(context, { company, scope: companyScope(company.id) }, closing);
  await insertEmptyTimesheets(
    db,
    closing.id,
    people.map(({ id }) => id),
  );
  return people.length;
}

async function computeTimesheets(
  context: Context,
  company: CompanyRow,
  closing: ClosingRecord,
  people: { id: string }[],
): Promise<StoredTimesheet[]> {
  const rows = [];
  for await (const { person, calendar, days, totals, ledger } of readPayrollTotals(
    context,
    { company, people },
    closing,
  )) {
    const row = { closingId: closing.id, personId: person.id, totals, bank: ledger?.unsettled ?? null };
    // Other threads compress these days while the next person's are computed.
    rows.push(packDays(days, calendar).then((packed) => ({ ...row, ...packed })));
  }
  return Promise.all(rows);
}

/** Takes a closing one step on, in one transaction, and says whether it needs another. */
function takeStep(reading: Context, id: string): Promise<boolean> {
  return inTransaction(reading, async (context) => {
    const { db } = context;
    const closing = await lockClosing(db, id);
    if (closing.state !== 'closing') return false;

    let { peopleCount, storedCount } = closing;
    if (peopleCount === 0) peopleCount = await listPeople(context, closing);
    else {
      const people = await findUnstoredPeople(db, id, PEOPLE_PER_STEP);
      await storeTimesheets(
        db,
        await computeTimesheets(reading, await findCompany(db, closing.companyId), closing, people),
      );
      storedCount += people.length;
    }
    const state = storedCount < peopleCount ? 'closing' : 'closed';
    await updateClosing(db, id, { peopleCount, storedCount, state });
    if (state === 'closed') await queueAnnouncement(context, { companyId: closing.companyId, closingId: id });
    return state === 'closing';
  });
}

/** Works on a closing until it is done. Processes that do so at once take turns, and one that dies loses only a step. */
export function finishClosing(context: Context, id: string): Promise<void> {
  async function work(): Promise<void> {
    try {
      while (await steps.add(() => takeStep(context, id)));
    } catch (error) {
      logFailure(context.log, 'A closing stopped, and will be taken up again', error);
    }
    underWay.delete(id);
  }
  const working = underWay.get(id) ?? work();
  underWay.set(id, working);
  return working;
}

export async function resumeClosings(context: Context): Promise<void> {
  for (const { id } of await findUnfinishedClosings(context.db)) await finishClosing(context, id);
}
