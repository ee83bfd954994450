import type { LineError, LineWarning } from './contract.ts';

/** A header. The records that follow it are one recorder's. */
export interface Source {
  employerId: string | null;
  /** 17 digits; zeros when the file does not say. */
  recorderNumber: string;
}

export const NO_RECORDER = '0'.repeat(17);

/** The reason that our own AFDT gives for a punch that repeats the one before. */
export const REPEAT_REASON = 'Marcação repetida';

/** The recorder within which an NSR is unique. Null where a placeholder could stand for any number of them. */
export function recorderOf({ employerId, recorderNumber }: Source): string | null {
  return employerId === null || /^(0+|9+)$/.test(recorderNumber) ? null : employerId + recorderNumber;
}

/** Software recorders leave their number short, or blank. */
export function recorderNumberIn(column: string | null): string {
  const digits = column?.trim() ?? '';
  return /^\d+$/.test(digits) ? digits.padStart(NO_RECORDER.length, '0') : NO_RECORDER;
}

/** `worker` is always in the form of ordinance 1510, which `workerIn` reads. */
export type Entry =
  | {
      type: 'punch';
      worker: string;
      nsr: number;
      /** A moment where the file gives the offset, and otherwise the worker's wall clock. */
      minute: number;
      isMoment: boolean;
    }
  | {
      /** An AFDT's punch that counts, one that repeats it, one that is set aside, and a time typed in. */
      type: 'counted' | 'repeated' | 'disregarded' | 'added';
      worker: string;
      minute: number;
      recorderNumber: string;
      reason: string;
    }
  | { type: 'totals'; worker: string; day: number; totals: ShiftTotals }
  | { type: 'employee'; worker: string; name: string };

interface ShiftTotals {
  /** The minute of the day. */
  firstEntry: number | null;
  workedMin: number;
  missingMin: number;
  /** The record as it came, to be written back in later ACJEFs. */
  acjefColumns: string;
}

/** The reader's callbacks, called in the order of the file's lines. */
export interface Listener {
  source(line: number, source: Source): void;
  entry(line: number, entry: Entry): void;
  error(line: number, code: LineError): void;
  warning(line: number, code: LineWarning): void;
}
