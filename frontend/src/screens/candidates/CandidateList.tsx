import type { CandidatesQuery, CandidateSummary, Opening } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SortOrder } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useSelection } from '../../components/tables/use-selection';
import { useMessages } from '../../hooks/messages';
import { useCandidates } from '../../hooks/profiles';
import { useSettled } from '../../hooks/time';
import { useScreenNavigation } from '../../navigation/screen';
import { useCandidateColumns } from './candidate-columns';
import { CandidateCard } from './CandidateCard';
import { MAX_COMPARED } from './CompareScreen';
import { StageDialog } from './StageDialog';

interface Props {
  /** The one that the list is limited to. */
  opening: Opening | undefined;
  query: Pick<CandidatesQuery, 'openingId' | 'stage' | 'state'>;
  header?: ReactNode;
  filters: ReactNode;
}

export function CandidateList({ opening, query, header, filters }: Props): ReactNode {
  const { t } = useTranslation(['candidates', 'hiring', 'common']);
  const { showToast } = useMessages();
  const navigation = useScreenNavigation();
  const columns = useCandidateColumns(opening?.id);
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<SortOrder>({ key: 'date', descending: true });
  const [moving, setMoving] = useState(false);

  const search = useSettled(typed);
  const candidates = useCandidates({
    ...query,
    search,
    sort: order.key === 'name' ? 'name' : 'date',
    direction: order.descending ? 'desc' : 'asc',
  });
  const selection = useSelection({ ...query, search });
  // Within an opening a row stands for an application, so that a selection can be moved to another stage.
  const keyOf = ({ personId, applications }: CandidateSummary): string =>
    applications.find(({ openingId }) => openingId === opening?.id)?.id ?? personId;

  const invite = opening?.closed
    ? undefined
    : ({
        label: t('invite.title'),
        icon: 'account-plus-outline',
        onPress: () => navigation.navigate('InviteCandidates', { position: opening?.title }),
      } as const);

  const openProfile = ({ personId }: CandidateSummary): void =>
    navigation.navigate('PersonProfile', { personId });

  function compareSelected(): void {
    const ids = [...selection.keys].flatMap(
      (key) =>
        candidates.data?.find((candidate) => candidate.traits && keyOf(candidate) === key)?.personId ?? [],
    );
    if (selection.keys.size > MAX_COMPARED) showToast(t('compare.tooMany'), 'error');
    else if (ids.length < 2) showToast(t('compare.choose'), 'error');
    else navigation.navigate('CompareCandidates', { ids: ids.join() });
  }

  return (
    <>
      <TablePage
        label={opening?.title ?? t('title')}
        header={header}
        list={candidates}
        keyOf={keyOf}
        columns={columns}
        sorting={{ keys: ['name', 'date'], order, onChange: setOrder }}
        onOpen={openProfile}
        countText={(count) => t('count', { count })}
        renderItem={(candidate) => (
          <CandidateCard candidate={candidate} onPress={() => openProfile(candidate)} />
        )}
        empty={
          search || query.stage || query.state
            ? {
                icon: 'account-search-outline',
                title: t('common:noResults'),
                text: t('common:noResultsHint'),
              }
            : { icon: 'account-plus-outline', title: t('empty.title'), text: t('empty.text'), action: invite }
        }
        add={invite}
        search={{ label: t('search'), value: typed, onChange: setTyped }}
        filters={filters}
        selection={selection}
        selectionActions={
          <>
            <Button kind="text" icon="compare-horizontal" onPress={compareSelected}>
              {t('compare.title')}
            </Button>
            {opening && (
              <Button kind="text" icon="stairs-up" onPress={() => setMoving(true)}>
                {t('hiring:move.title')}
              </Button>
            )}
          </>
        }
      />
      {moving && opening && (
        <StageDialog
          ids={[...selection.keys]}
          openingId={opening.id}
          onMoved={() => selection.set([])}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
