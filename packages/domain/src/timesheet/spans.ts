import type { Span } from '../days/work-calendar.ts';

/** A moment, as whole minutes since 1970 in UTC. */
export type Instant = number;

/** A length of time in whole minutes. */
export type Minutes = number;

export function lengthOfSpans(spans: readonly Span[]): Minutes {
  let length = 0;
  for (const { start, end } of spans) length += end - start;
  return length;
}
