import { recorderNumberIn } from './entries.ts';
import { employerColumns, headerOf, type Heading, NO_CEI } from './heading.ts';
import { Sheet } from './layout.ts';
import { AFD_1510 } from './layouts.ts';
import type { LedgerEvent } from './ledger-events.ts';
import { workerColumn } from './worker-number.ts';

export interface RawPunch {
  type: 'punch';
  nsr: number;
  /** A wall-clock minute. */
  at: number;
  worker: string;
}

/** This layout has no record for the service's events, so their NSRs are skipped. */
function addEvent(sheet: Sheet, event: LedgerEvent): void {
  const at = event.at.minute + event.at.offset;
  if (event.type === 'employee') sheet.add(AFD_1510.employee, { ...event, at, worker: workerColumn(event) });
  if (event.type === 'employer')
    sheet.add(AFD_1510.employer, {
      nsr: event.nsr,
      at,
      ...employerColumns(event),
      cei: NO_CEI,
      workplace: event.address,
    });
}

/** Ordinance 1510's AFD of records that come in NSR order, piece by piece. */
export async function* writeAfd(
  heading: Heading,
  batches: AsyncIterable<Iterable<RawPunch | LedgerEvent>>,
): AsyncGenerator<Uint8Array> {
  const sheet = new Sheet();
  const counts = { employer: 0, employee: 0, service: 0, punch: 0 };
  sheet.add(AFD_1510.header, { ...headerOf(heading), recorder: recorderNumberIn(heading.recorderNumber) });
  yield sheet.take();
  for await (const records of batches) {
    for (const record of records) {
      if (record.type === 'punch') sheet.add(AFD_1510.punch, record);
      else addEvent(sheet, record);
      counts[record.type]++;
    }
    if (sheet.isFull) yield sheet.take();
  }
  sheet.add(AFD_1510.trailer, {
    type2: counts.employer,
    type3: counts.punch,
    type4: 0,
    type5: counts.employee,
  });
  yield sheet.take();
}
