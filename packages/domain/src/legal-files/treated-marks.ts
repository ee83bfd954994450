import type { Instant } from '../time/calendar.ts';
import type { CorrectionCause } from '../timesheet/corrections.ts';
import type { TimesheetDay } from '../timesheet/day.ts';
import type { DayPunch } from '../timesheet/marks.ts';
import { REPEAT_REASON } from './entries.ts';

/** An imported punch says which recorder made it. */
type RecordedPunch = DayPunch & { recorder: string | null };
export type TreatedDay = TimesheetDay<RecordedPunch>;

/** A time as the AFDT and the AEJ give it. */
interface TreatedMark {
  minute: Instant;
  punch: RecordedPunch | null;
  /** Entry, exit or disregarded. */
  direction: 'E' | 'S' | 'D';
  pair: number;
  /** Original, typed in or pre-assigned. */
  origin: 'O' | 'I' | 'P';
  reason: string;
}

const DIRECTIONS = { entry: 'E', exit: 'S', repeat: 'D', disregarded: 'D' } as const;

const REASON_NAMES: Record<CorrectionCause['reason'], string> = {
  medical: 'Motivo de saúde',
  personal: 'Motivo pessoal',
  work_outside: 'Trabalho externo',
  other: 'Outro motivo',
};

/** The file goes to payroll, so what someone wrote about their health stays out of it. */
function reasonIn({ reason, text }: CorrectionCause): string {
  return (reason !== 'medical' && text) || REASON_NAMES[reason];
}

/** A pre-assigned break is two marks that neither a punch nor an approval made. */
function marksWithPreassignedBreak(day: TreatedDay): TreatedDay['marks'] {
  const preassigned = day.basis.preassignedBreak;
  if (!preassigned) return day.marks;
  const times: TreatedDay['marks'] = [
    { minute: preassigned.start, kind: 'exit', punch: null, cause: null, moved: false },
    { minute: preassigned.end, kind: 'entry', punch: null, cause: null, moved: false },
  ];
  return [...day.marks, ...times].sort((a, b) => a.minute - b.minute);
}

export function treatedMarks(day: TreatedDay): TreatedMark[] {
  let pair = 0;
  return marksWithPreassignedBreak(day).map(({ minute, kind, punch, cause }) => {
    if (kind === 'entry') pair++;
    const direction = DIRECTIONS[kind];
    return {
      minute,
      punch,
      direction,
      pair: direction === 'D' ? 0 : pair,
      origin: punch ? 'O' : cause ? 'I' : 'P',
      reason: cause ? reasonIn(cause) : direction === 'D' ? REPEAT_REASON : '',
    };
  });
}
