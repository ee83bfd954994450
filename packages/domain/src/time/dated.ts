import { dequal } from 'dequal/lite';

/** The date of a history's first version, which covers all earlier days. */
export const SINCE_ALWAYS = '0001-01-01';

/** One version in a history. Histories are in date order, and each version holds until the next. */
export type Dated<Values> = Values & {
  effectiveOn: string;
  /** The values that were set on this date. The others carry over from the version before. */
  changed: (keyof Values)[];
};

export function firstVersion<Values>(values: Values): Dated<Values> {
  return { ...values, effectiveOn: SINCE_ALWAYS, changed: [] };
}

export function versionOn<Version extends { effectiveOn: string }>(
  history: Version[],
  date: string,
): Version {
  const version = history.findLast(({ effectiveOn }) => effectiveOn <= date) ?? history[0];
  if (!version) throw new Error('The history has no version.');
  return version;
}

/** Two histories are the same before this date. Undefined if they are the same throughout. */
export function firstDifference(
  a: { effectiveOn: string }[],
  b: { effectiveOn: string }[],
): string | undefined {
  return [...a, ...b]
    .map(({ effectiveOn }) => effectiveOn)
    .sort()
    .find((date) => !dequal(versionOn(a, date), versionOn(b, date)));
}

function pick<Values>(values: Partial<Values>, names: (keyof Values)[]): Partial<Values> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
}

/** Gives each version the values that it does not set, and drops a version that sets none. */
function carryOver<Values>(history: Dated<Values>[]): Dated<Values>[] {
  const result: Dated<Values>[] = [];
  for (const version of history) {
    const previous = result.at(-1);
    const { effectiveOn, changed } = version;
    if (!previous) result.push(version);
    else if (changed.length > 0)
      result.push({ ...previous, ...pick<Values>(version, changed), effectiveOn, changed });
  }
  return result;
}

/**
 * Sets values from a date on, each until the next change of that same value. A tolerance set from today thus outlasts
 * new hours planned for February, and leaves them as planned. Values in one of `groups` only make sense together, so
 * changing one sets them all. Returns the same history when nothing changes.
 */
export function withChange<Values>(
  history: Dated<Values>[],
  effectiveOn: string,
  values: Partial<Values>,
  groups: (keyof Values)[][] = [],
): Dated<Values>[] {
  const groupOf = (name: keyof Values): (keyof Values)[] =>
    groups.find((group) => group.includes(name)) ?? [name];
  const inForce = versionOn(history, effectiveOn);
  const differing = (Object.keys(values) as (keyof Values)[]).filter(
    (name) => values[name] !== undefined && !dequal(values[name], inForce[name]),
  );
  if (differing.length === 0) return history;

  const earlier = history.filter((version) => version.effectiveOn < effectiveOn);
  const later = history.filter((version) => version.effectiveOn > effectiveOn);
  const previous = earlier.at(-1);
  const next: Dated<Values> = { ...inForce, ...pick(values, differing), effectiveOn };
  const alreadySet = inForce.effectiveOn === effectiveOn ? inForce.changed : [];
  // Setting a value back on the date that it changed undoes the change.
  const changed = [...new Set([...alreadySet, ...differing.flatMap(groupOf)])].filter(
    (name) =>
      previous &&
      (groupOf(name).some((member) => !dequal(next[member], previous[member])) ||
        !groupOf(name).some((member) => differing.includes(member))),
  );
  return carryOver([...earlier, { ...next, changed }, ...later]);
}

/** Undoes what was set on a date: all of it, or only some values. The first version always stays. */
export function withoutChange<Values>(
  history: Dated<Values>[],
  effectiveOn: string,
  names?: (keyof Values)[],
): Dated<Values>[] {
  return carryOver(
    history.map((version) =>
      version.effectiveOn === effectiveOn
        ? { ...version, changed: version.changed.filter((name) => names && !names.includes(name)) }
        : version,
    ),
  );
}
