import { headerOf, type Heading } from './heading.ts';
import { Sheet } from './layout.ts';
import { TREATED } from './layouts.ts';
import { workerColumn, type WorkerNumbers } from './worker-number.ts';

/** In the order of their numbers. */
export type Workforce<Day> = AsyncIterable<{ person: WorkerNumbers; days: Day[] }>;

export function startTreated(heading: Heading): Sheet {
  const sheet = new Sheet();
  sheet.add(TREATED.header, headerOf(heading));
  return sheet;
}

/** Adds everyone's days and the trailer to an AFDT or an ACJEF, and gives it out piece by piece. */
export async function* finishTreated<Day>(
  sheet: Sheet,
  workforce: Workforce<Day>,
  addDay: (worker: string, day: Day) => void,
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
