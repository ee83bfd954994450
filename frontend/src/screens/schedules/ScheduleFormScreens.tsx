import { type Schedule, type ScheduleFields, scheduleFields } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, NumberField, SelectField, TextField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { useZoneOptions } from '../../components/forms/zone-options';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';
import { useCreateSchedule, useDeleteSchedule, useSchedules, useUpdateSchedule } from '../../hooks/schedules';
import { useToday } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { OFFICE_WEEK, WeekField } from './WeekField';

function ScheduleForm({
  schedule,
  save,
}: {
  schedule?: Schedule;
  save(body: ScheduleFields): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation(['schedules', 'common']);
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const today = useToday();
  const zones = useZoneOptions(schedule?.timezone);
  // Hours that have not started yet must not be brought forward by an edit of something else.
  const effectiveOn = schedule && schedule.effectiveOn > today ? schedule.effectiveOn : today;
  const form = useForm(
    scheduleFields,
    { name: '', days: OFFICE_WEEK, breakMin: 60, toleranceMin: 10, timezone: '', ...schedule, effectiveOn },
    async (body) => {
      await save(body);
      showToast(t('common:saved'));
      navigation.popTo('Schedules');
    },
  );
  const { control } = form;

  return (
    <FormBody form={form}>
      <TextField control={control} name="name" label={t('name')} />
      <Fieldset legend={t('hours')}>
        <WeekField {...useField({ control, name: 'days' }, OFFICE_WEEK)} />
      </Fieldset>
      <Fieldset legend={t('rules')}>
        <NumberField control={control} name="breakMin" label={t('breakMin')} />
        <NumberField
          control={control}
          name="toleranceMin"
          label={t('toleranceMin')}
          hint={t('toleranceHint')}
        />
        <SelectField
          control={control}
          name="timezone"
          label={t('common:timezone')}
          options={[{ value: '', label: t('companyZone') }, ...zones]}
        />
        {schedule && (
          <DateField
            control={control}
            name="effectiveOn"
            label={t('effectiveOn')}
            hint={t('effectiveOnHint')}
          />
        )}
      </Fieldset>
    </FormBody>
  );
}

export function NewScheduleScreen(): ReactNode {
  const createSchedule = useCreateSchedule();
  return (
    <Page>
      <ScheduleForm save={(body) => createSchedule.mutateAsync({ body })} />
    </Page>
  );
}

export function EditScheduleScreen({
  navigation,
  route: { params },
}: ScreenProps<'EditSchedule'>): ReactNode {
  const { t } = useTranslation(['schedules', 'common']);
  const { showToast, confirm } = useMessages();
  const query = itemOf(useFreshOnOpening(useSchedules()), params.id);
  const updateSchedule = useUpdateSchedule();
  const deleteSchedule = useDeleteSchedule();

  async function askToDelete({ name }: Schedule): Promise<void> {
    const question = {
      title: t('deleteTitle', { name }),
      text: t('deleteQuestion'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    deleteSchedule.mutate(
      { params },
      {
        onSuccess() {
          showToast(t('deleted'));
          navigation.popTo('Schedules');
        },
      },
    );
  }

  return (
    <Page>
      <QueryView query={query}>
        {(schedule) => (
          <>
            <ScheduleForm schedule={schedule} save={(body) => updateSchedule.mutateAsync({ params, body })} />
            <Button
              kind="text"
              tone="error"
              icon="delete-outline"
              busy={deleteSchedule.isPending}
              onPress={() => askToDelete(schedule)}
            >
              {t('common:delete')}
            </Button>
          </>
        )}
      </QueryView>
    </Page>
  );
}
