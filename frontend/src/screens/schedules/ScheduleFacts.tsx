import { type ScheduleVersion, toScheduleCycle, weeklyWorkMin } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZoneOptions } from '../../components/forms/zone-options';
import { Fact } from '../../components/lists/Fact';
import { useFormats } from '../../i18n/formats';
import { presetOf } from './presets';

export function ScheduleFacts({ version }: { version: ScheduleVersion }): ReactNode {
  const { t } = useTranslation('schedules');
  const { weekday, duration } = useFormats();
  const { days, cycle, breakMin, toleranceMin, timezone } = version;
  const zone = useZoneOptions(timezone).find(({ value }) => value === timezone);

  const shifts =
    cycle?.flatMap((shift, index) => (shift ? { ...shift, day: String(index + 1) } : [])) ??
    days.map((shift) => ({ ...shift, day: weekday(shift.weekday, 'short') }));
  const daysByHours = new Map<string, string[]>();
  for (const shift of shifts) {
    const ownBreak = shift.breakMin != null && shift.breakMin !== breakMin;
    const hours = `${shift.start}–${shift.end}${ownBreak ? ` · ${t('ownBreak', { time: duration(shift.breakMin ?? 0) })}` : ''}`;
    daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), shift.day]);
  }
  const nameDays = (names: string[]): string =>
    cycle
      ? t('cycle.days', { count: names.length, days: names.join(', '), length: cycle.length })
      : names.join(', ');

  return (
    <>
      <Fact icon="calendar-sync-outline">
        {`${t(`presets.${presetOf(version)}`)} · ${t('perWeek', { hours: duration(weeklyWorkMin(toScheduleCycle(version))) })}`}
      </Fact>
      {[...daysByHours].map(([hours, names]) => (
        <Fact key={hours} icon="clock-outline">{`${nameDays(names)} · ${hours}`}</Fact>
      ))}
      <Fact icon="coffee-outline">
        {t('summary', { breakTime: duration(breakMin), tolerance: duration(toleranceMin) })}
      </Fact>
      {zone && <Fact icon="earth">{zone.label}</Fact>}
    </>
  );
}
