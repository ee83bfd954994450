import { hashKey } from '@tanstack/react-query';

export interface MergedEdits<Values> {
  /** Whether both sides changed some field, each in their own way. */
  overlaps: boolean;
  preferringMine: Values;
  preferringTheirs: Values;
}

/** A form shows null as empty text, which is no change. */
const differ = (a: unknown, b: unknown): boolean => hashKey([a ?? '']) !== hashKey([b ?? '']);

/** Joins two people's edits of one record, field by field. A list counts as one field. */
export function mergeEdits<Values extends Record<string, unknown>>(
  original: Values,
  mine: Values,
  theirs: Values,
): MergedEdits<Values> {
  const myChanges = Object.entries(mine).filter(([name, value]) => differ(value, original[name]));
  const undisputed = myChanges.filter(
    ([name, value]) => !differ(theirs[name], original[name]) || !differ(theirs[name], value),
  );
  return {
    overlaps: undisputed.length < myChanges.length,
    preferringMine: { ...theirs, ...Object.fromEntries(myChanges) },
    preferringTheirs: { ...theirs, ...Object.fromEntries(undisputed) },
  };
}
