import { setImmediate } from 'node:timers/promises';
import { dayOfDate } from '@batente/domain';

const MAX_GROUP_PEOPLE = 500;
const MAX_GROUP_DAYS = 5000;

/** Both dates are included. */
export interface Period {
  from: string;
  to: string;
}

export function byPerson<Row extends { personId: string }>(rows: Row[]): (personId: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.personId);
    if (group) group.push(row);
    else groups.set(row.personId, [row]);
  }
  return (personId) => groups.get(personId) ?? [];
}

/** Loads people a group at a time, which bounds the memory used and how long other requests wait. */
export async function* loadInGroups<Person, Loaded>(
  people: Person[],
  { from, to }: Period,
  load: (group: Person[]) => Promise<Loaded>,
): AsyncGenerator<Loaded> {
  const size = Math.min(MAX_GROUP_PEOPLE, Math.ceil(MAX_GROUP_DAYS / (dayOfDate(to) - dayOfDate(from) + 1)));
  let loading: Promise<Loaded> | undefined;
  for (let start = 0; start < people.length; start += size) {
    const loaded = await (loading ?? load(people.slice(0, size)));
    if (start + size < people.length) {
      // The database reads the next group while this one is used. If the caller stops early, nobody awaits it.
      loading = load(people.slice(start + size, start + 2 * size));
      loading.catch(() => undefined);
      // Its queries leave only once the event loop turns.
      await setImmediate();
    }
    yield loaded;
  }
}
