import { type Checklist, type ChecklistPerson, formatDate } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useToday } from '../../hooks/time';
import { useScreenNavigation } from '../../navigation/screen';
import { STATUS_LOOKS } from '../documents/statuses';
import { cellOf } from './grid-columns';
import type { ChecklistActions } from './use-checklist-actions';

interface Props {
  checklist: Checklist;
  person: ChecklistPerson;
  actions: ChecklistActions;
}

/** One row of the grid on a phone. It names only the documents that need something. */
export function AssigneeCard({ checklist: { items }, person, actions }: Props): ReactNode {
  const { t } = useTranslation(['checklists', 'documents']);
  const navigation = useScreenNavigation();
  const today = useToday();
  const { id: personId, name, owes, remindedOn, requests } = person;
  const accepted = requests.filter(({ state }) => state === 'accepted').length;

  return (
    <Card stripe={owes ? 'warning' : undefined}>
      <ItemHeading title={name} subtitle={t('grid.acceptedOf', { accepted, total: items.length })}>
        <IconButton
          icon="close"
          label={t('unassign.button', { name })}
          onPress={() => actions.askToUnassign(person)}
        />
      </ItemHeading>
      {(['pending', 'expired', 'expiring', 'submitted'] as const).map((status) => {
        const names = items
          .filter((item) => cellOf(person, item)?.status === status)
          .map(({ docType }) => docType);
        if (names.length === 0) return null;
        return (
          <Fact key={status} icon={STATUS_LOOKS[status].icon}>
            {`${t(`documents:filters.${status}`)}: ${names.join(', ')}`}
          </Fact>
        );
      })}
      {owes && remindedOn && (
        <Fact icon="email-check-outline">{t('remind.on', { date: formatDate(remindedOn) })}</Fact>
      )}
      <Row>
        <Button
          kind="text"
          icon="folder-account-outline"
          label={t('documents:review.wholeFile', { name })}
          onPress={() => navigation.push('Documents', { personId })}
        >
          {t('documents:title')}
        </Button>
        {owes && remindedOn !== today && (
          <Button
            kind="text"
            icon="email-fast-outline"
            label={t('remind.person', { name })}
            onPress={() => actions.remind([personId])}
          >
            {t('remind.confirm')}
          </Button>
        )}
      </Row>
    </Card>
  );
}
