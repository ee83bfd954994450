import type { ScheduleFields } from '@batente/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useConfirmImpact } from '../../hooks/impact';
import { useCreateSchedule, useDeleteSchedule, useSchedules, useUpdateSchedule } from '../../hooks/schedules';
import type { ScreenProps } from '../../navigation/screen';
import { useBackToList, useBackToOpener } from '../../navigation/use-back-to-list';
import { ScheduleForm } from './ScheduleForm';

export function NewScheduleScreen(): ReactNode {
  const createSchedule = useCreateSchedule();
  const leave = useBackToOpener('Schedules');
  return (
    <Page>
      <ScheduleForm save={(body) => createSchedule.mutateAsync({ body }).then(leave)} />
    </Page>
  );
}

export function EditScheduleScreen({ route: { params } }: ScreenProps<'EditSchedule'>): ReactNode {
  const { t } = useTranslation('schedules');
  const page = useRef<ScrollView>(null);
  const query = itemOf(useFreshOnOpening(useSchedules()), params.id);
  const confirmImpact = useConfirmImpact();
  const updateSchedule = useUpdateSchedule();
  const deleteSchedule = useDeleteSchedule();
  const backToList = useBackToList('Schedules');

  async function save(body: ScheduleFields): Promise<unknown> {
    if (!(await confirmImpact({ route: 'updateSchedule', params, body }))) return false;
    await updateSchedule.mutateAsync({ params, body });
    backToList();
  }

  return (
    <Page ref={page}>
      <QueryView query={query}>
        {(schedule) => (
          <>
            <ScheduleForm
              schedule={schedule}
              save={save}
              onCorrectVersion={() => page.current?.scrollTo({ y: 0 })}
            />
            <DeleteButton
              record={schedule}
              consequence={t('deleteQuestion')}
              mutation={deleteSchedule}
              onDeleted={() => backToList(t('deleted'))}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
