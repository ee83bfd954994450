import { canClockIn, formatCpf, formatPhone, formatPis, type Person } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { DetailRow } from '../../components/lists/DetailRow';
import { usePerson } from '../../hooks/people';
import { useServerNow } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { BadgeCard } from '../shared-clock/BadgeCard';
import { LeavingFileCard } from '../timesheets/LeavingFileCard';
import { AccessCard } from './AccessCard';
import { ContractCard } from './ContractCard';
import { EmployeeChips } from './EmployeeChips';
import { FaceCard } from './FaceCard';
import { RecordShortcuts } from './RecordShortcuts';
import { TermRows } from './TermRows';

function DetailsCard({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation(['employees', 'employment', 'identity', 'common']);
  const navigation = useScreenNavigation();
  return (
    <Card>
      {person.name !== person.displayName && (
        <DetailRow label={t('identity:legalName')} value={person.name} />
      )}
      {person.jobTitle && <DetailRow label={t('employment:jobTitle')} value={person.jobTitle} />}
      {person.employeeNumber && (
        <DetailRow label={t('employment:employeeNumber')} value={person.employeeNumber} />
      )}
      {person.phone && <DetailRow label={t('employment:phone')} value={formatPhone(person.phone)} />}
      {person.pis && <DetailRow label="PIS" value={formatPis(person.pis)} />}
      {person.cpf && <DetailRow label="CPF" value={formatCpf(person.cpf)} />}
      <TermRows terms={person} />
      <ButtonRow>
        <Button
          kind="outlined"
          icon="pencil-outline"
          onPress={() => navigation.navigate('EditEmployee', { id: person.id })}
        >
          {t('common:edit')}
        </Button>
      </ButtonRow>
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
            <PageOpening heading={person.displayName} intro={person.email ?? undefined} />
            <EmployeeChips person={person} now={now} />
            <DetailsCard person={person} />
            <RecordShortcuts person={person} />
            {person.active && canClockIn(person) && <FaceCard person={person} now={now} />}
            {person.active && canClockIn(person) && <BadgeCard personId={person.id} />}
            {person.role !== 'candidate' && <ContractCard person={person} />}
            {canClockIn(person) && <LeavingFileCard person={person} />}
            <AccessCard person={person} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
