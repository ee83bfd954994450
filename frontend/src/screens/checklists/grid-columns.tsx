import type { Checklist, ChecklistPerson, ChecklistProgress, DocumentFilter } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CellButton } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { useScreenNavigation } from '../../navigation/screen';
import { STATUS_LOOKS } from '../documents/statuses';
import type { ChecklistActions } from './use-checklist-actions';

/** With more items than this a cell has room only for its icon, and the grid gets a legend. */
export const MAX_ITEMS_WITH_WORDS = 5;

type Item = Checklist['items'][number];

/** An optional document that was not sent is nothing to chase, so it does not look pending. */
export function cellOf(
  { requests }: ChecklistPerson,
  item: Item,
): { requestId: string; status: DocumentFilter | 'optional' } | undefined {
  const request = requests.find(({ itemId }) => itemId === item.id);
  if (!request) return undefined;
  const { id: requestId, state, expiring } = request;
  if (state === 'pending' && !item.required) return { requestId, status: 'optional' };
  return { requestId, status: state === 'accepted' && expiring ? 'expiring' : state };
}

export function useGridColumns(
  { items, peopleCount }: Checklist,
  progress: ChecklistProgress | undefined,
  actions: ChecklistActions,
): Column<ChecklistPerson>[] {
  const { t } = useTranslation(['checklists', 'documents']);
  const navigation = useScreenNavigation();
  const withWords = items.length <= MAX_ITEMS_WITH_WORDS;

  function columnOf(item: Item): Column<ChecklistPerson> {
    return {
      key: item.id,
      title: item.docType,
      width: withWords ? 160 : 92,
      grow: 1,
      total: progress && t('grid.share', { accepted: progress.accepted[item.id] ?? 0, total: peopleCount }),
      value(person) {
        const cell = cellOf(person, item);
        return cell ? t(`documents:statuses.${cell.status}`) : null;
      },
      render(person): ReactNode {
        const cell = cellOf(person, item);
        if (!cell) return null;
        const state = t(`documents:statuses.${cell.status}`);
        return (
          <CellButton
            {...STATUS_LOOKS[cell.status]}
            label={t('grid.cell', { docType: item.docType, name: person.name, state })}
            onPress={() => navigation.navigate('DocumentReview', { id: cell.requestId })}
          >
            {withWords ? state : undefined}
          </CellButton>
        );
      },
    };
  }

  return [
    {
      key: 'name',
      title: t('grid.person'),
      width: 170,
      grow: 2,
      total: progress && t('documents:filters.accepted'),
      value: ({ name }) => name,
    },
    ...items.map(columnOf),
    {
      key: 'remindedOn',
      title: t('remind.last'),
      width: 100,
      optional: true,
      value: ({ remindedOn }) => (remindedOn ? { date: remindedOn } : null),
    },
    {
      key: 'remove',
      title: t('unassign.confirm'),
      width: 72,
      render: (person) => (
        <CellButton
          icon="close"
          label={t('unassign.button', { name: person.name })}
          onPress={() => actions.askToUnassign(person)}
        />
      ),
    },
  ];
}
