import { canClockIn, formatCpf, formatDate, formatPis, type Person } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { DetailRow } from '../../components/lists/DetailRow';
import { usePerson } from '../../hooks/people';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';
import { useServerNow } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { AccessCard } from './AccessCard';
import { EmployeeChips } from './EmployeeChips';
import { FaceCard } from './FaceCard';
import { RecordsCard } from './RecordsCard';

function DetailsCard({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation(['employees', 'common']);
  const navigation = useScreenNavigation();
  const schedules = useSchedules().data;
  const siteNames = useSites()
    .data?.filter(({ id }) => person.siteIds.includes(id))
    .map(({ name }) => name);
  const scheduleName =
    schedules && (schedules.find(({ id }) => id === person.scheduleId)?.name ?? t('archivedSchedule'));
  return (
    <Card>
      {person.pis && <DetailRow label="PIS" value={formatPis(person.pis)} />}
      {person.cpf && <DetailRow label="CPF" value={formatCpf(person.cpf)} />}
      {person.hiredOn && <DetailRow label={t('hiredOn')} value={formatDate(person.hiredOn)} />}
      <DetailRow label={t('schedule')} value={person.scheduleId ? (scheduleName ?? '…') : t('noSchedule')} />
      <DetailRow
        label={t('sites')}
        value={person.siteIds.length > 0 ? (siteNames?.join(', ') ?? '…') : t('allSites')}
      />
      <Row>
        <Button
          kind="outlined"
          icon="pencil-outline"
          onPress={() => navigation.navigate('EditEmployee', { id: person.id })}
        >
          {t('common:edit')}
        </Button>
      </Row>
    </Card>
  );
}

export function EmployeeScreen({ route }: ScreenProps<'Employee'>): ReactNode {
  const now = useServerNow();
  return (
    <Page>
      <QueryView query={usePerson(route.params.id)}>
        {(person) => (
          <>
            <PageOpening heading={person.name} intro={person.email ?? undefined} />
            <EmployeeChips person={person} now={now} />
            <DetailsCard person={person} />
            <RecordsCard person={person} />
            {person.active && canClockIn(person) && <FaceCard person={person} now={now} />}
            <AccessCard person={person} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
