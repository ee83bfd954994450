import { type Checklist, DOCUMENT_FILTERS } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import type { EmptyStateProps } from '../../components/layouts/EmptyState';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { TablePage, useShowsTables } from '../../components/tables/TablePage';
import { useSelection } from '../../components/tables/use-selection';
import { itemOf } from '../../hooks/api';
import { useChecklistPeople, useChecklistProgress, useChecklists } from '../../hooks/checklists';
import { useMessages } from '../../hooks/messages';
import { useSettled } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { DocumentChip } from '../documents/statuses';
import { AssigneeCard } from './AssigneeCard';
import { ChecklistHeader } from './ChecklistHeader';
import { MAX_ITEMS_WITH_WORDS, useGridColumns } from './grid-columns';
import { useChecklistActions } from './use-checklist-actions';

const SEARCH_FROM_PEOPLE = 8;

function Grid({ checklist }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const { confirm } = useMessages();
  const { id, name, items, peopleCount } = checklist;
  const [typed, setTyped] = useState('');
  const [show, setShow] = useState<'all' | 'owing'>('all');
  const filters = { search: useSettled(typed), show };
  const people = useChecklistPeople(id, filters);
  const progress = useChecklistProgress(id).data;
  const selection = useSelection(filters);
  const actions = useChecklistActions(id);
  const columns = useGridColumns(checklist, progress, actions);
  const needsLegend = useShowsTables() && items.length > MAX_ITEMS_WITH_WORDS && peopleCount > 0;
  const remindAll = t('remind.all', { count: progress?.owing ?? 0 });

  async function askToRemindAll(): Promise<void> {
    const question = { title: `${remindAll}?`, text: t('remind.text'), confirmLabel: t('remind.confirm') };
    if (await confirm(question)) actions.remind();
  }

  function emptyState(): EmptyStateProps {
    if (peopleCount === 0)
      return { icon: 'account-plus-outline', title: t('nobody.title'), text: t('nobody.text') };
    if (show === 'owing' && !filters.search) return { icon: 'check-all', title: t('grid.nobodyOwes') };
    return { icon: 'account-search-outline', title: t('common:noResults') };
  }

  return (
    <TablePage
      label={name}
      header={<ChecklistHeader checklist={checklist} />}
      list={filters.search ? people : { ...people, total: show === 'all' ? peopleCount : progress?.owing }}
      keyOf={(person) => person.id}
      columns={columns}
      countText={(count) => t('grid.count', { count })}
      renderItem={(person) => <AssigneeCard checklist={checklist} person={person} actions={actions} />}
      stripeOf={({ owes }) => (owes ? 'warning' : undefined)}
      empty={emptyState()}
      search={
        peopleCount >= SEARCH_FROM_PEOPLE || typed
          ? { label: t('searchPeople'), value: typed, onChange: setTyped }
          : undefined
      }
      filters={
        peopleCount > 0 && (
          <ChoiceChips
            hideLabel
            label={t('grid.show')}
            value={show}
            onChange={setShow}
            options={[
              { value: 'all', label: t('grid.everyone') },
              { value: 'owing', label: t('grid.owing') },
            ]}
          />
        )
      }
      actions={
        Boolean(progress?.owing) && (
          <Button kind="outlined" icon="email-fast-outline" busy={actions.reminding} onPress={askToRemindAll}>
            {remindAll}
          </Button>
        )
      }
      selection={selection}
      selectionActions={
        <Button
          kind="text"
          icon="email-fast-outline"
          busy={actions.reminding}
          onPress={() => actions.remind([...selection.keys])}
        >
          {t('remind.confirm')}
        </Button>
      }
    >
      {needsLegend && (
        <Row>
          {[...DOCUMENT_FILTERS, 'optional' as const].map((status) => (
            <DocumentChip key={status} status={status} />
          ))}
        </Row>
      )}
    </TablePage>
  );
}

export function ChecklistScreen({ route: { params } }: ScreenProps<'Checklist'>): ReactNode {
  const query = itemOf(useChecklists(), params.id);
  return <QueryView query={query}>{(checklist) => <Grid checklist={checklist} />}</QueryView>;
}
