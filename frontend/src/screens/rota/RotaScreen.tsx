import { isoDate } from '@batente/domain';
import { layout, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckChips, ChoiceChips } from '../../components/forms/Chips';
import { EmptyState } from '../../components/layouts/EmptyState';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { GroupFilter } from '../../components/lists/GroupFilter';
import { SearchBar } from '../../components/lists/SearchBar';
import { useRota } from '../../hooks/rota';
import { useSettled, useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { NAME_WIDTH } from './grid-layout';
import { periodAround, PeriodStepper, type RotaView } from './PeriodStepper';
import { MIN_CELL_WIDTH } from './platform';
import { RotaGrid } from './RotaGrid';
import { RotaLegend } from './RotaLegend';
import { useRotaEditing } from './use-rota-editing';

const MONTH_WIDTH = NAME_WIDTH + 31 * MIN_CELL_WIDTH + 2 * layout.gap;
/** Below this the names stand above the days. */
const WEEK_WIDTH = NAME_WIDTH + 7 * 56 + 2 * layout.gap;
/** A shorter rota is read at a glance. */
const SEARCH_FROM_PEOPLE = 15;

function Planner({
  navigation,
  route: { params },
  width,
}: ScreenProps<'Rota'> & { width: number }): ReactNode {
  const { t } = useTranslation(['rota', 'common']);
  const today = useToday();
  const [search, setSearch] = useState('');
  const [onlyWarned, setOnlyWarned] = useState(false);
  const monthFits = width >= MONTH_WIDTH;
  const view: RotaView = monthFits && params?.view !== 'week' ? 'month' : 'week';
  const date = isoDate.safeParse(params?.date).data ?? today;
  const group = { teamId: params?.teamId, siteId: params?.siteId };
  const query = useRota({ ...periodAround(date, view), ...group, search: useSettled(search) || undefined });
  const { press, chosen, prompt } = useRotaEditing(query.data);
  const warned = query.data?.people.filter(({ warnings }) => warnings.length > 0) ?? [];
  const [searchable, setSearchable] = useState(false);
  if (!searchable && (query.data?.total ?? 0) >= SEARCH_FROM_PEOPLE) setSearchable(true);

  return (
    <>
      <ScrollView
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}
        keyboardShouldPersistTaps="handled"
      >
        <Row>
          <PeriodStepper view={view} date={date} onChange={(next) => navigation.setParams({ date: next })} />
          {monthFits && (
            <ChoiceChips
              hideLabel
              label={t('view')}
              options={(['week', 'month'] as const).map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={(next) => navigation.setParams({ view: next })}
            />
          )}
          {!chosen && <GroupFilter value={group} onChange={navigation.setParams} />}
          {!chosen && warned.length > 0 && (
            <CheckChips
              hideLabel
              label={t('warned')}
              options={[{ value: 'warned', label: t('warnedPeople', { count: warned.length }) }]}
              value={onlyWarned ? ['warned'] : []}
              onChange={(choices) => setOnlyWarned(choices.length > 0)}
            />
          )}
          {!chosen && searchable && (
            <View style={styles.search}>
              <SearchBar label={t('search')} value={search} onChange={setSearch} />
            </View>
          )}
        </Row>
        {prompt}
      </ScrollView>
      <QueryView query={query}>
        {(rota) =>
          rota.total === 0 ? (
            <EmptyState
              icon="calendar-account-outline"
              title={t(search ? 'common:noResults' : 'empty.title')}
              text={t(search ? 'common:noResultsHint' : 'empty.text')}
            />
          ) : (
            <>
              {rota.total > rota.people.length && (
                <Notice>{t('truncated', { shown: rota.people.length, total: rota.total })}</Notice>
              )}
              <RotaGrid
                rota={rota}
                people={onlyWarned && !chosen && warned.length > 0 ? warned : rota.people}
                stacked={width < WEEK_WIDTH}
                chosen={chosen}
                onPress={press}
                footer={<RotaLegend />}
              />
            </>
          )
        }
      </QueryView>
    </>
  );
}

export function RotaScreen(props: ScreenProps<'Rota'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [width, setWidth] = useState<number>();
  // Seven days of 44 points need nearly all of a small phone's width.
  const gutter = (width ?? 0) < 7 * layout.target + 2 * layout.gap ? 4 : layout.gap;
  return (
    <View
      role="main"
      // A screen that is hidden below another measures 0.
      onLayout={({ nativeEvent: { layout: box } }) => box.width > 0 && setWidth(box.width)}
      style={[styles.page, { paddingHorizontal: gutter, paddingBottom: bottom + 12 }]}
    >
      {width !== undefined && <Planner {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 10, paddingTop: 10 },
  // With large text on a small phone, they would leave the grid no room.
  controls: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  controlsContent: { gap: 10, padding: 2 },
  search: { flexGrow: 1, flexBasis: 170, maxWidth: 360 },
});
