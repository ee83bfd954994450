import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../components/layouts/EmptyState';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { TablePage } from '../../components/tables/TablePage';
import { useDocumentCounts, useDocuments } from '../../hooks/documents';
import { useSettled } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { useRequestColumns } from './request-columns';
import { RequestCard } from './RequestCard';
import { type Shown, StatusCounts } from './StatusCounts';

export function DocumentsScreen({ navigation, route }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Shown>();
  const personId = route.params?.personId;
  const search = useSettled(typed);
  // The screen opens on what needs a decision, but whoever looks for something wants it in any state.
  const shown = chosen ?? (personId || search ? 'all' : 'submitted');
  const counts = useDocumentCounts({ personId, search }).data;
  const documents = useDocuments({ personId, search, state: shown === 'all' ? undefined : shown });
  const columns = useRequestColumns();
  const open = ({ id }: { id: string }): void => navigation.navigate('DocumentReview', { id });

  function emptyState(): EmptyStateProps {
    if (!search && counts?.all === 0) {
      const action = { label: t('empty.action'), onPress: () => navigation.navigate('Checklists') };
      return { icon: 'folder-open-outline', title: t('empty.title'), text: t('empty.text'), action };
    }
    if (!search && shown === 'submitted') return { icon: 'check-all', title: t('nothingToReview') };
    return { icon: 'file-search-outline', title: t('common:noResults'), text: t('common:noResultsHint') };
  }

  function showPerson(id: string | undefined): void {
    setChosen(undefined);
    navigation.setParams({ personId: id });
  }

  return (
    <TablePage
      label={t('title')}
      columns={columns}
      onOpen={open}
      countText={(count) => t('count', { count })}
      search={{ label: t('search'), value: typed, onChange: setTyped }}
      filters={<PersonFilter role="any" personId={personId} onChange={showPerson} />}
      list={{ ...documents, total: counts?.[shown] }}
      keyOf={(request) => request.id}
      renderItem={(request) => (
        <RequestCard
          request={request}
          byPerson={request.personId !== personId}
          onPress={() => open(request)}
        />
      )}
      empty={emptyState()}
      header={<StatusCounts counts={counts} value={shown} onChange={setChosen} />}
    />
  );
}
