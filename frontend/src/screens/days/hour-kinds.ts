import type { DayHours } from '@batente/domain';
import type { Tone } from '@batente/ui';
import type { TFunction } from 'i18next';

export interface HourKind {
  key: string;
  title: string;
  tone?: Tone;
  minutesOf(hours: DayHours): number;
}

type PlainKind = Exclude<keyof DayHours, 'overtime' | 'nightClock'>;

const TONES: Partial<Record<PlainKind, Tone>> = {
  missing: 'error',
  breakShort: 'warning',
  restShort: 'warning',
};

/** The kinds of hour that a day or a period has, in a timesheet's order. Each overtime rate is a kind of its own. */
export function hourKindsIn(hours: DayHours, t: TFunction<'timeline'>): HourKind[] {
  const plain = (key: PlainKind): HourKind => ({
    key,
    title: t(`hours.${key}`),
    tone: TONES[key],
    minutesOf: (each) => each[key],
  });
  const overtime = hours.overtime.flatMap(({ percent }) =>
    (['day', 'night'] as const).map((part): HourKind => ({
      key: `${part} ${percent}`,
      title: t(`hours.overtimeAt.${part}`, { percent }),
      minutesOf: (each) => each.overtime.find((rate) => rate.percent === percent)?.[part] ?? 0,
    })),
  );
  const others = [
    'nightReduced',
    'missing',
    'excused',
    'breakShort',
    'restShort',
    'bankCredit',
    'bankDebit',
  ] as const;
  return [plain('expected'), plain('normal'), ...overtime, ...others.map(plain)].filter(
    (kind) => kind.minutesOf(hours) > 0,
  );
}
