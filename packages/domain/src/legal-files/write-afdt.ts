import { toWallMinute } from '../time/zones.ts';
import type { CorrectionCause } from '../timesheet/corrections.ts';
import type { TimesheetDay } from '../timesheet/day.ts';
import type { DayPunch } from '../timesheet/marks.ts';
import { NO_RECORDER, REPEAT_REASON } from './entries.ts';
import type { Heading } from './heading.ts';
import type { Sheet } from './layout.ts';
import { AFDT } from './layouts.ts';
import { finishTreated, startTreated, type Workforce } from './write-treated.ts';

/** A day whose imported punches say which recorder made them. */
type TreatedDay = TimesheetDay<DayPunch & { recorder: string | null }>;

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

/** A preset break is two marks that neither a punch nor an approval made. */
function marksWithPresetBreak(day: TreatedDay): TreatedDay['marks'] {
  const preset = day.basis.preassignedBreak;
  if (!preset) return day.marks;
  const times: TreatedDay['marks'] = [
    { minute: preset.start, kind: 'exit', punch: null, cause: null, moved: false },
    { minute: preset.end, kind: 'entry', punch: null, cause: null, moved: false },
  ];
  return [...day.marks, ...times].sort((a, b) => a.minute - b.minute);
}

function addMarks(sheet: Sheet, ownRecorder: string, worker: string, day: TreatedDay): void {
  let pair = 0;
  for (const { minute, kind, punch, cause } of marksWithPresetBreak(day)) {
    if (kind === 'entry') pair++;
    const direction = DIRECTIONS[kind];
    sheet.add(AFDT.mark, {
      lineNumber: sheet.lineCount + 1,
      at: toWallMinute(day.plan.zone, minute),
      worker,
      recorder: punch ? (punch.recorder ?? ownRecorder) : NO_RECORDER,
      direction,
      pair: direction === 'D' ? 0 : pair,
      origin: punch ? 'O' : cause ? 'I' : 'P',
      reason: cause ? reasonIn(cause) : direction === 'D' ? REPEAT_REASON : '',
    });
  }
}

export function writeAfdt(heading: Heading, workforce: Workforce<TreatedDay>): AsyncGenerator<Uint8Array> {
  const sheet = startTreated(heading);
  return finishTreated(sheet, workforce, (worker, day) =>
    addMarks(sheet, heading.recorderNumber, worker, day),
  );
}
