import { CANDIDATE_STATES, type CandidateState } from '@batente/domain';
import { Button, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Select } from '../../components/forms/Select';
import { column } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { ListPage } from '../../components/lists/ListPage';
import { SearchBar } from '../../components/lists/SearchBar';
import { Quiet } from '../../components/Quiet';
import { useMessages } from '../../hooks/messages';
import { useCandidates, usePositions } from '../../hooks/profiles';
import { useSettled } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { CandidateCard } from './CandidateCard';
import { MOST_COMPARED } from './CompareScreen';

const asState = (value: string | undefined): CandidateState | undefined =>
  CANDIDATE_STATES.find((state) => state === value);

function ChoosingBar({ chosen, onCancel }: { chosen: string[]; onCancel(): void }): ReactNode {
  const { t } = useTranslation(['candidates', 'common']);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useScreenNavigation();
  return (
    <View
      role="region"
      aria-label={t('compare.title')}
      style={{
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
        borderTopWidth: 1,
        paddingBottom: bottom,
      }}
    >
      <View style={[column, styles.bar]}>
        <Text variant="labelLarge" aria-live="polite" style={{ flex: 1 }}>
          {t('compare.chosen', { number: chosen.length, most: MOST_COMPARED })}
        </Text>
        <Button kind="text" onPress={onCancel}>
          {t('common:cancel')}
        </Button>
        <Button
          disabled={chosen.length < 2}
          onPress={() => navigation.navigate('CompareCandidates', { ids: chosen.join() })}
        >
          {t('compare.title')}
        </Button>
      </View>
    </View>
  );
}

export function CandidatesScreen({ navigation, route }: ScreenProps<'Candidates'>): ReactNode {
  const { t } = useTranslation(['candidates', 'common']);
  const { showToast } = useMessages();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string[] | null>(null);
  const position = route.params?.position;
  const state = chosen ? 'complete' : asState(route.params?.state);
  const positions = usePositions();
  const candidates = useCandidates({ search: useSettled(search), position, state });
  const invite = {
    label: t('invite.title'),
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('InviteCandidates'),
  } as const;

  function press(personId: string): void {
    if (!chosen) navigation.navigate('PersonProfile', { personId });
    else if (chosen.includes(personId)) setChosen(chosen.filter((id) => id !== personId));
    else if (chosen.length < MOST_COMPARED) setChosen([...chosen, personId]);
    else showToast(t('compare.tooMany'), 'error');
  }

  return (
    <>
      <ListPage
        list={candidates}
        keyOf={({ personId }) => personId}
        renderItem={(candidate) => (
          <CandidateCard
            candidate={candidate}
            chosen={chosen?.includes(candidate.personId)}
            onPress={() => press(candidate.personId)}
          />
        )}
        empty={
          search || position || state
            ? {
                icon: 'account-search-outline',
                title: t('common:noResults'),
                text: t('common:noResultsHint'),
              }
            : { icon: invite.icon, title: t('empty.title'), text: t('empty.text'), action: invite }
        }
        add={chosen ? undefined : invite}
      >
        <SearchBar label={t('search')} value={search} onChange={setSearch} />
        <Row>
          <Select
            label={t('position')}
            value={position ?? ''}
            onChange={(value) => navigation.setParams({ position: value || undefined })}
            options={[
              { value: '', label: t('allPositions') },
              ...positions.map((value) => ({ value, label: value })),
            ]}
            style={styles.filter}
          />
          {!chosen && (
            <Select
              label={t('state')}
              value={state ?? ''}
              onChange={(value) => navigation.setParams({ state: asState(value) })}
              options={[
                { value: '', label: t('inProcess') },
                ...CANDIDATE_STATES.map((value) => ({ value, label: t(`states.${value}`) })),
              ]}
              style={styles.filter}
            />
          )}
          {!chosen && Boolean(candidates.data?.length) && (
            <Button kind="text" icon="compare-horizontal" onPress={() => setChosen([])}>
              {t('compare.start')}
            </Button>
          )}
        </Row>
        {chosen && <Quiet>{t('compare.choose')}</Quiet>}
      </ListPage>
      {chosen && <ChoosingBar chosen={chosen} onCancel={() => setChosen(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexBasis: 140 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
});
