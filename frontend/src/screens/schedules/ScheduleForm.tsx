import {
  isoDate,
  type Schedule,
  type ScheduleFields,
  scheduleFields,
  toScheduleCycle,
  versionOn,
} from '@batente/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoveToDate } from '../../components/dated/version-form';
import { VersionDateInput } from '../../components/dated/VersionDateInput';
import { VersionsCard } from '../../components/dated/VersionsCard';
import { NumberField, SelectField, TextField, ToggleField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { useZoneOptions } from '../../components/forms/zone-options';
import { Fieldset } from '../../components/layouts/Fieldset';
import { useToday } from '../../hooks/time';
import { HoursInput } from './HoursInput';
import { PRESETS, type ScheduleHours } from './presets';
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

  function valuesOn(date: string): Omit<ScheduleFields, 'name'> {
    if (!schedule) return NEW_SCHEDULE;
    const { effectiveOn: _from, timezone, ...version } = versionOn(schedule.versions, date);
    return { ...version, timezone: timezone ?? '' };
  }
  const form = useForm(
    scheduleFields,
    { ...valuesOn(today), name: schedule?.name ?? '', effectiveOn: today, revision: schedule?.revision },
    save,
  );
  const { control } = form;
  const moveToDate = useMoveToDate(form, valuesOn, Object.keys(PRESETS.weekly));
  const effectiveOn = useField({ control, name: 'effectiveOn' }, '');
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
    <>
      <FormBody form={form}>
        <TextField control={control} name="name" label={t('name')} />
        {schedule && <VersionDateInput {...effectiveOn} onChange={moveToDate} />}
        <Fieldset legend={t('hours')}>
          <HoursInput
            value={hours}
            onChange={changeHours}
            breakMin={typed.breakMin ?? 0}
            error={days.error ?? cycle.error}
          />
        </Fieldset>
        <Fieldset legend={t('rules')}>
          <NumberField control={control} name="breakMin" label={t('breakMin')} hint={t('breakHint')} />
          {hours.regime !== 'flexible' && (
            <NumberField
              control={control}
              name="toleranceMin"
              label={t('toleranceMin')}
              hint={t('toleranceHint')}
            />
          )}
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
        </Fieldset>
        {valid && (
          <SchedulePreview
            schedule={toScheduleCycle(valid)}
            from={isoDate.safeParse(effectiveOn.value).data ?? today}
          />
        )}
      </FormBody>
      {schedule && (
        <VersionsCard
          record={schedule}
          removeRoute="deleteScheduleVersion"
          renderFacts={(version) => <ScheduleFacts version={version} />}
          onCorrect={(date) => {
            moveToDate(date);
            onCorrectVersion?.();
          }}
        />
      )}
    </>
  );
}
