import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar.ts';
import { hoursOn, scheduleTerms, SINCE_ALWAYS } from './terms.ts';

const date = fc.integer({ min: 0, max: 20 }).map((days) => addDays('2026-12-01', days));
const dates = fc.uniqueArray(date, { maxLength: 4 }).map((later) => [SINCE_ALWAYS, ...later.sort()]);

test('a date has the hours that the schedule followed on that date had on that date', () => {
  fc.assert(
    fc.property(
      dates,
      dates,
      dates,
      fc.infiniteStream(fc.constantFrom('day', 'night', null)),
      date,
      (dayEdits, nightEdits, moves, choices, asked) => {
        const versions = Object.entries({ day: dayEdits, night: nightEdits }).flatMap(([scheduleId, edits]) =>
          edits.map((effectiveOn) => ({ scheduleId, effectiveOn, hours: { scheduleId, effectiveOn } })),
        );
        const assignments = moves.map((effectiveOn) => ({ effectiveOn, scheduleId: choices.next().value }));

        const followed = assignments.filter(({ effectiveOn }) => effectiveOn <= asked).at(-1)?.scheduleId;
        const version = versions
          .filter(({ scheduleId, effectiveOn }) => scheduleId === followed && effectiveOn <= asked)
          .at(-1);
        expect(hoursOn(scheduleTerms(assignments, versions), asked)).toEqual(version?.hours ?? null);
      },
    ),
  );
});
