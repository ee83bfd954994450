import {
  isoDate,
  type Schedule,
  type ScheduleFields,
  scheduleFields,
  toScheduleCycle,
  versionOn,
} from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVersionedForm } from '../../components/dated/use-versioned-form';
import { VersionedFormBody } from '../../components/dated/VersionedFormBody';
import { NumberField, SelectField, ToggleField, useField } from '../../components/forms/fields';
import { useZoneOptions } from '../../components/forms/zone-options';
import { Fieldset } from '../../components/layouts/Fieldset';
import { useSchedules } from '../../hooks/schedules';
import { useToday } from '../../hooks/time';
import { HoursInput } from './HoursInput';
import { isPlainWeek, PRESETS, type ScheduleHours } from './presets';
import { ScheduleFacts } from './ScheduleFacts';
import { SchedulePreview } from './SchedulePreview';

const NEW_SCHEDULE = {
  ...PRESETS.weekly,
  breakMin: 60,
  breakPreassigned: true,
  toleranceMin: 10,
  timezone: '',
};

interface Props {
  schedule?: Schedule;
  save(fields: ScheduleFields): Promise<unknown>;
  /** The form is about to show another version. */
  onCorrectVersion?(): void;
}

export function ScheduleForm({ schedule, save, onCorrectVersion }: Props): ReactNode {
  const { t } = useTranslation(['schedules', 'common']);
  const today = useToday();
  const zones = useZoneOptions(schedule?.timezone);
  const [askedForMore, setAskedForMore] = useState(false);
  const versionsInUse = useSchedules().data?.flatMap(({ versions }) => versions) ?? [];
  const showsMore = askedForMore || !versionsInUse.every(isPlainWeek);

  function valuesOn(date: string): Omit<ScheduleFields, 'name'> {
    if (!schedule) return NEW_SCHEDULE;
    const { effectiveOn: _from, timezone, ...version } = versionOn(schedule.versions, date);
    return { ...version, timezone: timezone ?? '' };
  }
  const form = useVersionedForm(scheduleFields, {
    record: schedule,
    valuesOn,
    together: Object.keys(PRESETS.weekly),
    save,
  });
  const { control } = form;
  const regime = useField({ control, name: 'regime' }, 'fixed' as ScheduleHours['regime']);
  const days = useField({ control, name: 'days' }, [] as ScheduleHours['days']);
  const cycle = useField({ control, name: 'cycle' }, null as ScheduleHours['cycle']);
  const worksHolidays = useField({ control, name: 'worksHolidays' }, false);
  const hours = {
    regime: regime.value,
    days: days.value,
    cycle: cycle.value,
    worksHolidays: worksHolidays.value,
  };

  function changeHours(changes: Partial<ScheduleHours>): void {
    const next = { ...hours, ...changes };
    regime.onChange(next.regime);
    days.onChange(next.days);
    cycle.onChange(next.cycle);
    worksHolidays.onChange(next.worksHolidays);
  }

  const typed = useWatch({ control });
  const valid = scheduleFields.safeParse({ ...typed, name: '-', effectiveOn: null }).data;

  return (
    <VersionedFormBody
      form={form}
      record={schedule}
      nameLabel={t('name')}
      removeRoute="deleteScheduleVersion"
      renderFacts={(version) => <ScheduleFacts version={version} />}
      onCorrectVersion={onCorrectVersion}
    >
      <Fieldset legend={t('hours')}>
        {!showsMore && (
          <Button
            kind="text"
            icon="chevron-down"
            onPress={() => setAskedForMore(true)}
            style={{ alignSelf: 'flex-start', marginLeft: -12 }}
          >
            {t('moreOptions')}
          </Button>
        )}
        <HoursInput
          showsMore={showsMore}
          value={hours}
          onChange={changeHours}
          breakMin={typed.breakMin ?? 0}
          error={days.error ?? cycle.error}
        />
      </Fieldset>
      <Fieldset legend={t('rules')}>
        <NumberField
          control={control}
          name="breakMin"
          label={t('breakMin')}
          hint={t(showsMore ? 'breakHint' : 'plainBreakHint')}
        />
        {hours.regime !== 'flexible' && (
          <NumberField
            control={control}
            name="toleranceMin"
            label={t('toleranceMin')}
            hint={t('toleranceHint')}
          />
        )}
        {showsMore && (
          <>
            <ToggleField
              control={control}
              name="breakPreassigned"
              label={t('preassigned')}
              hint={t('preassignedHint')}
            />
            <ToggleField
              control={control}
              name="worksHolidays"
              label={t('worksHolidays')}
              hint={t('worksHolidaysHint')}
            />
            <SelectField
              control={control}
              name="timezone"
              label={t('common:timezone')}
              options={[{ value: '', label: t('companyZone') }, ...zones]}
            />
          </>
        )}
      </Fieldset>
      {valid && (
        <SchedulePreview
          withCalendar={showsMore}
          schedule={toScheduleCycle(valid)}
          from={isoDate.safeParse(typed.effectiveOn).data ?? today}
        />
      )}
    </VersionedFormBody>
  );
}
