import type { ComputedDay, DayPunch } from '../days/compute-days.ts';
import { headerOf, type Heading } from './heading.ts';
import { Sheet } from './layout.ts';
import { TREATED } from './layouts.ts';
import { workerColumn, type WorkerNumbers } from './worker-number.ts';

/** A day whose imported punches say which recorder made them. */
export type TreatedDay = ComputedDay<DayPunch & { recorder: string | null }>;

/** In the order of their numbers. */
export type Workforce = AsyncIterable<{ person: WorkerNumbers; days: TreatedDay[] }>;

export function startTreated(heading: Heading): Sheet {
  const sheet = new Sheet();
  sheet.add(TREATED.header, headerOf(heading));
  return sheet;
}

/** Adds everyone's days and the trailer to an AFDT or an ACJEF, and gives it out piece by piece. */
export async function* finishTreated(
  sheet: Sheet,
  workforce: Workforce,
  addDay: (worker: string, day: TreatedDay) => void,
): AsyncGenerator<Uint8Array> {
  yield sheet.take();
  for await (const { person, days } of workforce) {
    const worker = workerColumn(person);
    for (const day of days) addDay(worker, day);
    if (sheet.isFull) yield sheet.take();
  }
  sheet.add(TREATED.trailer, { lineNumber: sheet.lineCount + 1 });
  yield sheet.take();
}
