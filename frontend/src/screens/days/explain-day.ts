import { type DayRecord, overtimeMinutes } from '@batente/domain';
import type { TFunction } from 'i18next';

export interface Explanation {
  title: string;
  minutes: number;
  sentences: string[];
}

type Stretches = DayRecord['explanation']['overtime'];

const listed = (stretches: Pick<Stretches[number], 'start' | 'end'>[]): string =>
  stretches.map(({ start, end }) => `${start}–${end}`).join(', ');

function pairsOf({ marks }: DayRecord): { start: string; end: string }[] {
  const entries = marks.filter(({ kind }) => kind === 'entry');
  return marks
    .filter(({ kind }) => kind === 'exit')
    .map(({ time }, index) => ({ start: entries[index]?.time ?? '', end: time }));
}

/** Each figure that a day has, with how it came about. */
export function explainDay(
  day: DayRecord,
  t: TFunction<'timeline'>,
  duration: (minutes: number) => string,
): Explanation[] {
  const { hours, shift, explanation: basis } = day;
  const figures: Explanation[] = [];
  const time = (minutes: number): { time: string } => ({ time: duration(minutes) });

  function add(title: string, minutes: number, ...sentences: (string | false | null)[]): void {
    // An imported day has totals, but nothing that they were counted from.
    const said = day.imported ? [] : sentences.filter((sentence) => typeof sentence === 'string');
    if (minutes > 0) figures.push({ title, minutes, sentences: said });
  }

  add(
    t('hours.expected'),
    hours.expected,
    shift && (day.flexible ? t('why.flexible') : t('why.shift', shift)),
    shift && !day.flexible && shift.breakMin > 0 && t('why.shiftBreak', time(shift.breakMin)),
  );
  add(
    t('totals.worked'),
    day.workedMin,
    t('why.pairs', { times: listed(pairsOf(day)) }),
    basis.preassignedBreak && t('why.preassignedBreak', time(basis.preassignedBreak.minutes)),
  );
  add(
    t('hours.normal'),
    hours.normal,
    t(day.hasSchedule ? 'why.normal' : 'why.noSchedule'),
    hours.normal > hours.expected && hours.nightClock > 0 && t('why.reducedHour'),
    Boolean(basis.holidayMin) && t('why.holiday'),
    basis.toleratedShortMin > 0 && t('why.toleratedShort', time(basis.toleratedShortMin)),
    basis.toleratedExtraMin > 0 && t('why.toleratedExtra', time(basis.toleratedExtraMin)),
  );

  const outsidePlan = basis.overtime.length > 0 && t('why.overtime', { times: listed(basis.overtime) });
  const causes = [
    outsidePlan,
    (day.alerts.includes('rest_day_work') || basis.holidayMin !== undefined) && t('why.restDay'),
    basis.nightExcessMin > 0 && t('why.nightExcess', time(basis.nightExcessMin)),
  ];
  const paid = hours.overtime
    .flatMap((rate) => (['day', 'night'] as const).map((part) => ({ part, rate, minutes: rate[part] })))
    .filter(({ minutes }) => minutes > 0);
  // Several rates and the bank share the same causes, which then stand once, above them.
  const isDivided = paid.length + Math.sign(hours.bankCredit) > 1;
  const ownCauses = isDivided ? [] : causes;
  if (isDivided)
    add(t('why.allExtra'), overtimeMinutes(hours.overtime) + hours.bankCredit, ...causes, t('why.divided'));
  for (const { part, rate, minutes } of paid) {
    add(
      t(`hours.overtimeAt.${part}`, rate),
      minutes,
      ...ownCauses,
      rate !== hours.overtime[0] && t('why.higherRate'),
      part === 'night' && t('why.reducedHour'),
    );
  }
  add(t('hours.bankCredit'), hours.bankCredit, ...ownCauses, t('why.bankCredit'));
  add(
    t('hours.nightReduced'),
    hours.nightReduced,
    t('why.night', { times: listed(basis.night), ...time(hours.nightClock) }),
    basis.nightExtensionMin > 0 && t('why.nightExtension', time(basis.nightExtensionMin)),
  );

  add(t(day.excused ? 'day.excusedLateness' : 'totals.late'), day.lateMin, t('why.late'));
  const notWorked = day.flexible
    ? t('why.shortDay')
    : basis.missing.length > 0 && t('why.missing', { times: listed(basis.missing) });
  add(t('hours.missing'), hours.missing, notWorked, day.incomplete && t('why.unpaired'));
  add(t('hours.bankDebit'), hours.bankDebit, hours.missing === 0 && notWorked, t('why.bankDebit'));
  add(t('hours.excused'), hours.excused, t('why.excused', { times: listed(basis.excused) }));
  add(
    t('hours.breakShort'),
    hours.breakShort,
    t('why.breakShort', { due: duration(basis.breakDueMin), taken: duration(basis.longestPauseMin) }),
  );
  add(t('hours.restShort'), hours.restShort, t('why.restShort', time(basis.restMin ?? 0)));
  return figures;
}
