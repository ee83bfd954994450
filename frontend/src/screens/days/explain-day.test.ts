import { NO_EXPLANATION, NO_HOURS } from '@batente/domain';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { timeline } from '../../i18n/texts/timeline';
import { explainDay } from './explain-day';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: timeline.en } } });

function explained(hours: object, end: string) {
  const explanation = { ...NO_EXPLANATION, overtime: [{ start: '17:00', end }] };
  const day = { marks: [], alerts: [], hours: { ...NO_HOURS, ...hours }, explanation };
  return explainDay(day, t, String).map(({ title, minutes, sentences }) => [title, minutes, sentences[0]]);
}

test('the hours worked past the plan stand beside the figure that they add up to', () => {
  const overtime = [{ percent: 50, day: 60, night: 0 }];
  expect(explained({ overtime }, '18:00')).toEqual([
    ['Overtime 50%', 60, expect.stringContaining('17:00–18:00')],
  ]);
  expect(explained({ overtime, bankCredit: 120 }, '20:00')).toEqual([
    ['Extra time in all', 180, expect.stringContaining('17:00–20:00')],
    ['Overtime 50%', 60, undefined],
    ['Bank credit', 120, expect.stringContaining('hour bank')],
  ]);
});
