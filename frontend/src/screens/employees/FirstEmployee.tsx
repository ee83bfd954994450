import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layouts/EmptyState';
import type { AddAction } from '../../components/lists/AddButton';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';
import { SetUpSteps } from '../dashboard/SetUpSteps';

/** A new company lands here, so it is first offered the site and the schedule that a person's form asks for. */
export function FirstEmployee({ add, onImport }: { add: AddAction; onImport(): void }): ReactNode {
  const { t } = useTranslation(['employees', 'peopleImport']);
  const done = { sites: useSites().data?.length !== 0, schedules: useSchedules().data?.length !== 0 };
  return (
    <>
      {!(done.sites && done.schedules) && <SetUpSteps done={done} />}
      <EmptyState icon="account-plus-outline" title={t('empty.title')} text={t('empty.text')} action={add}>
        <Button kind="outlined" icon="tray-arrow-up" onPress={onImport}>
          {t('peopleImport:open')}
        </Button>
      </EmptyState>
    </>
  );
}
