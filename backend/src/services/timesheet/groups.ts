import { setImmediate } from 'node:timers/promises';
import { dayOfDate } from '@batente/domain';

const MAX_GROUP_PEOPLE = 500;
const MAX_GROUP_DAYS = 5000;
/** How many groups are being fetched while the current one is computed. */
const GROUPS_AHEAD = 2;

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
  const loadings: Promise<Loaded>[] = [];
  let next = 0;
  function loadUpTo(count: number): void {
    for (; loadings.length < count && next < people.length; next += size) {
      const loading = load(people.slice(next, next + size));
      // If the caller stops early, nobody awaits it.
      loading.catch(() => undefined);
      loadings.push(loading);
    }
  }

  loadUpTo(1);
  for (let loading = loadings.shift(); loading; loading = loadings.shift()) {
    const loaded = await loading;
    loadUpTo(GROUPS_AHEAD);
    // Yields to the event loop, so that the next groups' queries are sent before this one is computed.
    if (loadings.length > 0) await setImmediate();
    yield loaded;
  }
}
