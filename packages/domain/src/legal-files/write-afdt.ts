import type { Approval } from '../days/approval.ts';
import { toWallMinute } from '../time/zones.ts';
import { NO_RECORDER, REPEAT_REASON } from './entries.ts';
import type { Heading } from './heading.ts';
import { presetBreak } from './labour-code.ts';
import type { Sheet, Written } from './layout.ts';
import { AFDT } from './layouts.ts';
import { finishTreated, startTreated, type TreatedDay, type Workforce } from './write-treated.ts';

type MarkRecord = Written<typeof AFDT.mark>;

const REASON_NAMES: Record<Approval['reason'], string> = {
  medical: 'Motivo de saúde',
  personal: 'Motivo pessoal',
  work_outside: 'Trabalho externo',
  other: 'Outro motivo',
};

/** The file goes to payroll, so what someone wrote about their health stays out of it. */
function reasonIn({ reason, text }: Approval): string {
  return (reason !== 'medical' && text) || REASON_NAMES[reason];
}

function addMarks(sheet: Sheet, ownRecorder: string, worker: string, day: TreatedDay): void {
  let counted = 0;
  function add(
    minute: number,
    counts: boolean,
    origin: MarkRecord['origin'],
    recorder: string,
    reason: string,
  ): void {
    sheet.add(AFDT.mark, {
      lineNumber: sheet.lineCount + 1,
      at: toWallMinute(day.plan.zone, minute),
      worker,
      recorder,
      direction: !counts ? 'D' : counted % 2 === 0 ? 'E' : 'S',
      pair: counts ? Math.floor(counted++ / 2) + 1 : 0,
      origin,
      reason,
    });
  }

  const preset = presetBreak(day);
  const presetTimes = preset ? [preset.start, preset.end] : [];
  for (const { minute, kind, punch, approval } of day.marks) {
    while (presetTimes[0] !== undefined && (presetTimes[0] < minute || kind === 'exit')) {
      add(presetTimes[0], true, 'P', NO_RECORDER, '');
      presetTimes.shift();
    }
    const counts = kind === 'entry' || kind === 'exit';
    const reason = approval ? reasonIn(approval) : counts ? '' : REPEAT_REASON;
    if (punch) add(minute, counts, 'O', punch.recorder ?? ownRecorder, reason);
    else add(minute, counts, 'I', NO_RECORDER, reason);
  }
}

export function writeAfdt(heading: Heading, workforce: Workforce): AsyncGenerator<Uint8Array> {
  const sheet = startTreated(heading);
  return finishTreated(sheet, workforce, (worker, day) =>
    addMarks(sheet, heading.recorderNumber, worker, day),
  );
}
