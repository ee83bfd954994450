import type { ScheduleFields } from '@batente/domain';

const RULES = { breakMin: 60, toleranceMin: 10 };

const weekdays = (name: string, start: string, end: string): ScheduleFields => ({
  name,
  days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end })),
  ...RULES,
});

const twelveByThirtySix = (name: string, start: string, end: string): ScheduleFields => ({
  name,
  regime: '12x36',
  cycle: [{ start, end }, null],
  ...RULES,
});

const EARLY = { start: '07:00', end: '16:00' };
const LATE = { start: '11:00', end: '20:00' };
const TUESDAY_TO_SATURDAY = [null, EARLY, EARLY, EARLY, EARLY, EARLY, null];
const THURSDAY_TO_MONDAY = [EARLY, null, null, LATE, LATE, LATE, EARLY];

export const SCHEDULES = {
  office: weekdays('Comercial', '08:00', '17:00'),
  factory: weekdays('Produção manhã', '06:00', '15:00'),
  night: weekdays('Produção noturna', '22:00', '06:00'),
  dayGuard: twelveByThirtySix('Portaria 12x36 diurna', '07:00', '19:00'),
  nightGuard: twelveByThirtySix('Portaria 12x36 noturna', '19:00', '07:00'),
  // Two crews that start on alternate Mondays keep the shop open every day.
  shop: { name: 'Loja em revezamento', cycle: [...TUESDAY_TO_SATURDAY, ...THURSDAY_TO_MONDAY], ...RULES },
} satisfies Record<string, ScheduleFields>;
