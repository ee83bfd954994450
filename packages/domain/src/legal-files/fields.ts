import { dateOfDay, DAY_MINUTES, DAY_MS, type Instant, MINUTE_MS, timeOfMinutes } from '../time/calendar.ts';
import { zoneOffset } from '../time/zones.ts';

/** One kind of column of a fixed-width record. */
export interface Field<Value> {
  width: number;
  /** Takes up the extra length of a line whose accents were saved as two bytes each. */
  stretches?: boolean;
  /** Writes over blanks. */
  write(bytes: Uint8Array, at: number, value: Value): void;
  /** Null when the characters are not such a value. */
  read(line: string, at: number, end: number): Value | null;
}

const ZERO = 48;

function writeDigits(bytes: Uint8Array, at: number, width: number, value: number): void {
  for (let index = at + width - 1, rest = value; index >= at; index--, rest = (rest / 10) | 0)
    bytes[index] = ZERO + (rest % 10);
}

/** NaN unless every character is a digit. */
function readDigits(line: string, at: number, width: number): number {
  let value = 0;
  for (let index = at; index < at + width; index++) {
    const digit = line.charCodeAt(index) - ZERO;
    value = digit >= 0 && digit <= 9 ? value * 10 + digit : NaN;
  }
  return value;
}

/** Latin-1 is the first 256 characters of Unicode, so each one's code is its byte. */
export function writeLatin1(bytes: Uint8Array, at: number, width: number, value: string): void {
  const length = Math.min(width, value.length);
  for (let index = 0; index < length; index++) bytes[at + index] = value.charCodeAt(index);
}

const withoutControls = (value: string): string => value.replace(/[\p{Cc}\p{Z}]/gu, ' ');

export function toLatin1(value: string): string {
  return withoutControls(value.normalize())
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[^ -ÿ]/gu, (character) => /^[a-z]/i.exec(character.normalize('NFD'))?.[0] ?? '?');
}

function dayOf(year: number, month: number, dayOfMonth: number): number | null {
  if (!(year >= 1970 && year < 2200 && month >= 1 && month <= 12 && dayOfMonth >= 1)) return null;
  const moment = Date.UTC(year, month - 1, dayOfMonth);
  return dayOfMonth <= 28 || moment < Date.UTC(year, month) ? moment / DAY_MS : null;
}

/** Right-aligned and filled with zeros. */
export const count = (width: number): Field<number> => ({
  width,
  write: (bytes, at, value) => writeDigits(bytes, at, width, value),
  read(line, at) {
    const value = readDigits(line, at, width);
    return Number.isNaN(value) ? null : value;
  },
});

/** An identifier, kept exactly as it is written. */
export const code = (width: number): Field<string> => ({
  width,
  write: (bytes, at, value) => writeLatin1(bytes, at, width, value),
  read: (line, at, end) => line.slice(at, end),
});

export const oneOf = <Letter extends string>(...letters: Letter[]): Field<Letter> => ({
  ...code(1),
  read: (line, at) => letters.find((letter) => letter === line.charAt(at).toUpperCase()) ?? null,
});

/** Left-aligned, filled with blanks and cut at the width. */
export const text = (width: number): Field<string> => ({
  width,
  stretches: true,
  write: (bytes, at, value) => writeLatin1(bytes, at, width, value && toLatin1(value)),
  read: (line, at, end) => withoutControls(line.slice(at, end).trimEnd()).trim(),
});

const hoursAndMinutes: Field<number> = {
  width: 4,
  write: (bytes, at, minutes) => writeDigits(bytes, at, 4, Math.floor(minutes / 60) * 100 + (minutes % 60)),
  read(line, at) {
    const value = readDigits(line, at, 4);
    return value % 100 < 60 ? Math.floor(value / 100) * 60 + (value % 100) : null;
  },
};

/** Minutes as `hhmm`. Some programs leave a duration of zero blank. */
export const duration: Field<number> = {
  ...hoursAndMinutes,
  read: (line, at, end) => (line.startsWith('    ', at) ? 0 : hoursAndMinutes.read(line, at, end)),
};

/** The minute of the day as `hhmm`, or blanks for none. */
export const time: Field<number | null> = {
  width: 4,
  write(bytes, at, minute) {
    if (minute !== null)
      hoursAndMinutes.write(bytes, at, minute - Math.floor(minute / DAY_MINUTES) * DAY_MINUTES);
  },
  read(line, at, end) {
    const minute = hoursAndMinutes.read(line, at, end);
    return minute !== null && minute < DAY_MINUTES ? minute : null;
  },
};

const spelledDays = new Map<number, string>();

/** A day as `ddmmyyyy`. */
export const date: Field<number> = {
  width: 8,
  write(bytes, at, day) {
    let spelled = spelledDays.get(day);
    if (!spelled) spelledDays.set(day, (spelled = dateOfDay(day).split('-').reverse().join('')));
    writeLatin1(bytes, at, 8, spelled);
  },
  read: (line, at) =>
    dayOf(readDigits(line, at + 4, 4), readDigits(line, at + 2, 2), readDigits(line, at, 2)),
};

/** A wall-clock minute, with no zone, as `ddmmyyyyhhmm`. */
export const wallTime: Field<number> = {
  width: 12,
  write(bytes, at, minute) {
    date.write(bytes, at, Math.floor(minute / DAY_MINUTES));
    time.write(bytes, at + 8, minute);
  },
  read(line, at, end) {
    const day = date.read(line, at, at + 8);
    const minute = time.read(line, at + 8, end);
    return day === null || minute === null ? null : day * DAY_MINUTES + minute;
  },
};

/** A moment, and how many minutes east of UTC it is written. */
export interface ZonedMinute {
  minute: Instant;
  offset: number;
}

export const zonedMinute = (zone: string, minute: Instant): ZonedMinute => ({
  minute,
  offset: zoneOffset(zone, minute),
});

const isoDates = new Map<number, string>();
const spelledOffsets = new Map<number, string>();

const spellOffset = (offset: number): string =>
  (offset < 0 ? '-' : '+') + timeOfMinutes(Math.abs(offset)).replace(':', '');

/** `2027-01-04T08:25:00-0300` */
export function spellMoment({ minute, offset }: ZonedMinute): string {
  const day = Math.floor((minute + offset) / DAY_MINUTES);
  let isoDate = isoDates.get(day);
  if (!isoDate) isoDates.set(day, (isoDate = dateOfDay(day)));
  let zone = spelledOffsets.get(offset);
  if (!zone) spelledOffsets.set(offset, (zone = spellOffset(offset)));
  return `${isoDate}T${timeOfMinutes(minute + offset - day * DAY_MINUTES)}:00${zone}`;
}

export const moment: Field<ZonedMinute> = {
  width: 24,
  write: (bytes, at, value) => writeLatin1(bytes, at, 24, spellMoment(value)),
  read(line, at, end) {
    const parts = /^((\d{4})-(\d\d)-(\d\d)T\d\d:\d\d:\d\d([+-])(\d\d))(\d\d)$/.exec(line.slice(at, end));
    if (!parts || dayOf(Number(parts[2]), Number(parts[3]), Number(parts[4])) === null) return null;
    const minute = Math.floor(Date.parse(`${parts[1]}:${parts[7]}`) / MINUTE_MS);
    const east = Number(parts[6]) * 60 + Number(parts[7]);
    return Number.isNaN(minute) ? null : { minute, offset: parts[5] === '-' ? -east : east };
  },
};
