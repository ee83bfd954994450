import type { Span } from './work-calendar.ts';

export const REPEAT_WINDOW_MIN = 2;
const LONGEST_STRETCH_WITHOUT_BREAK_MIN = 360;

export interface Pairing {
  /** The minutes that count, in time order: entry, exit, entry, exit… */
  counted: number[];
  pairs: Span[];
  /** A break that was not punched and is deducted all the same. */
  deductedBreakMin: number;
  workedMin: number;
  /** An entry has no exit. No time is invented for it. */
  incomplete: boolean;
}

/** Pairs one work day's punches, given as minutes in any order. */
export function pairPunches(minutes: number[], breakMin: number): Pairing {
  return pairInTimeOrder(
    [...minutes].sort((a, b) => a - b),
    breakMin,
  );
}

export function pairInTimeOrder(minutes: number[], breakMin: number): Pairing {
  const counted: number[] = [];
  const pairs: Span[] = [];
  let presentMin = 0;
  let previous = -Infinity;
  let entry = 0;
  for (const minute of minutes) {
    const repeats = minute - previous <= REPEAT_WINDOW_MIN;
    previous = minute;
    if (repeats) continue;
    if (counted.length % 2 === 0) {
      entry = minute;
    } else {
      pairs.push({ start: entry, end: minute });
      presentMin += minute - entry;
    }
    counted.push(minute);
  }
  const skippedBreak = counted.length === 2 && presentMin > LONGEST_STRETCH_WITHOUT_BREAK_MIN;
  const deductedBreakMin = skippedBreak ? Math.min(breakMin, presentMin) : 0;
  return {
    counted,
    pairs,
    deductedBreakMin,
    workedMin: presentMin - deductedBreakMin,
    incomplete: counted.length % 2 === 1,
  };
}
