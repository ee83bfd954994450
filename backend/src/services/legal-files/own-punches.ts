import type { ExportPeriod } from '@batente/domain';
import { type RawPunch, workerColumn } from '@batente/domain/legal-files';
import type { Database } from '../../db/connection.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import {
  findNumberedPeople,
  type NumberedPerson,
  type PunchColumns,
  readOwnPunches,
  surveyOwnPunches,
} from '../../repositories/legal-files.ts';

const NSRS_PER_BATCH = 5000;
const BATCHES_AHEAD = 3;
const UUID_BYTES = 16;

/** Finds a worker by the first bytes of their id, since making a string of each id would double the export's time. */
function workerFinder(people: NumberedPerson[]): (ids: Buffer, at: number) => string {
  const byId = new Map<string, string>();
  const byOpening = new Map<number, string | null>();
  for (const person of people) {
    const id = person.id.replaceAll('-', '');
    const opening = Buffer.from(id, 'hex').readInt32BE();
    byId.set(id, workerColumn(person));
    byOpening.set(opening, byOpening.has(opening) ? null : workerColumn(person));
  }
  return (ids, at) =>
    byOpening.get(ids.readInt32BE(at)) ?? (byId.get(ids.toString('hex', at, at + UUID_BYTES)) as string);
}

/** Punches are only ever appended, so short reads up to a fixed NSR agree with each other, and none holds a connection. */
export async function* streamOwnPunches(
  db: Database,
  company: CompanyRow,
  period: ExportPeriod,
): AsyncGenerator<RawPunch[]> {
  const { firstNsr, lastNsr } = await surveyOwnPunches(db, company.id, period);
  const readings: Promise<PunchColumns | undefined>[] = [];
  let nextNsr = firstNsr;
  function readAhead(): void {
    for (; nextNsr <= lastNsr && readings.length < BATCHES_AHEAD; nextNsr += NSRS_PER_BATCH) {
      const reading = readOwnPunches(
        db,
        company,
        period,
        nextNsr,
        Math.min(nextNsr + NSRS_PER_BATCH - 1, lastNsr),
      );
      // If the download is abandoned, nobody awaits it.
      reading.catch(() => undefined);
      readings.push(reading);
    }
  }

  readAhead();
  const workerAt = workerFinder(await findNumberedPeople(db, company.id));
  while (readings.length > 0) {
    const batch = await readings.shift();
    readAhead();
    if (!batch) continue;
    const otherZones = batch.otherZones.split(',');
    yield batch.nsrs.map((nsr, index) => ({
      nsr,
      minute: batch.minutes[index] as number,
      zone: otherZones[index] || company.timezone,
      worker: workerAt(batch.personIds, index * UUID_BYTES),
    }));
  }
}
