import { toWallMinute } from '../time/zones.ts';
import { NO_RECORDER, recorderNumberIn } from './entries.ts';
import type { Heading } from './heading.ts';
import { AFDT } from './layouts.ts';
import { type TreatedDay, treatedMarks } from './treated-marks.ts';
import { finishTreated, startTreated, type Workforce } from './write-treated.ts';

export function writeAfdt(heading: Heading, workforce: Workforce<TreatedDay>): AsyncGenerator<Uint8Array> {
  const sheet = startTreated(heading);
  const ownRecorder = recorderNumberIn(heading.recorderNumber);
  return finishTreated(sheet, workforce, (worker, day) => {
    for (const { minute, punch, direction, pair, origin, reason } of treatedMarks(day)) {
      const at = toWallMinute(day.plan.zone, minute);
      const recorder = punch ? (punch.recorder ?? ownRecorder) : NO_RECORDER;
      sheet.add(AFDT.mark, {
        lineNumber: sheet.lineCount + 1,
        at,
        worker,
        recorder,
        direction,
        pair,
        origin,
        reason,
      });
    }
  });
}
