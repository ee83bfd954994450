import { layout, useIsDesktop, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Checkable } from '../forms/Checkable';
import { IconButton } from '../IconButton';
import { Row } from '../layouts/Row';
import { ListPage } from '../lists/ListPage';
import { SearchBar } from '../lists/SearchBar';
import { Quiet } from '../Quiet';
import { CheckIcon, textOfCell } from './cells';
import { RowCount, totalOf } from './RowCount';
import { SelectionBar } from './SelectionBar';
import type { TablePageProps } from './table-page-props';
import { useSelectAll } from './use-selection';

/** A card is a button of its own, so while selecting this stands in its place, with the row's first cells. */
function CheckCard({
  cells,
  ...checkbox
}: {
  cells: string[];
  checked: boolean;
  onPress(): void;
}): ReactNode {
  const { colors, tones } = useTheme();
  const [name = '', ...details] = cells.filter(Boolean).slice(0, 4);
  const backgroundColor = checkbox.checked ? tones.neutral.fill : colors.surface;
  return (
    <Checkable
      role="checkbox"
      label={[name, ...details].join(', ')}
      {...checkbox}
      style={[styles.card, { backgroundColor }]}
    >
      <CheckIcon checked={checkbox.checked} />
      <View style={styles.words}>
        <Text variant="titleMedium">{name}</Text>
        {details.length > 0 && <Quiet>{details.join(' · ')}</Quiet>}
      </View>
    </Checkable>
  );
}

/** Where a phone's search already takes a line, the filters scroll sideways so that they take only one more. */
function FilterRow({ belowSearch, children }: { belowSearch: boolean; children: ReactNode }): ReactNode {
  if (useIsDesktop() || !belowSearch) return <Row>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.filters}
    >
      {children}
    </ScrollView>
  );
}

/** A `TablePage` where there is no room for a table. */
export function CardList<Item>(props: TablePageProps<Item>): ReactNode {
  const { t } = useTranslation('table');
  const { bottom } = useSafeAreaInsets();
  const { list, columns, keyOf, selection, search, filters, actions } = props;
  const selectAll = useSelectAll(props);
  const [started, setStarted] = useState(false);
  const selecting = selection && (started || selection.keys.size > 0) ? selection : undefined;
  const offersSelecting = selection && !selecting && Boolean(list.data?.length);

  const renderCheckCard = (item: Item): ReactNode => (
    <CheckCard
      cells={columns.map((column) => textOfCell(column.value?.(item)))}
      checked={Boolean(selection?.keys.has(keyOf(item)))}
      onPress={() => selection?.toggle(keyOf(item))}
    />
  );
  function stopSelecting(): void {
    setStarted(false);
    selection?.set([]);
  }

  return (
    <>
      <ListPage {...props} {...(selecting && { renderItem: renderCheckCard, add: undefined })}>
        {props.header}
        {search && <SearchBar {...search} />}
        {filters ? <FilterRow belowSearch={Boolean(search)}>{filters}</FilterRow> : null}
        {props.children}
        {!selecting && (actions || offersSelecting || totalOf(list)) ? (
          <Row>
            <RowCount {...props} />
            <Row style={styles.listActions}>
              {actions}
              {offersSelecting && (
                <IconButton
                  icon="checkbox-multiple-marked-outline"
                  label={t('startSelecting')}
                  onPress={() => setStarted(true)}
                />
              )}
            </Row>
          </Row>
        ) : null}
      </ListPage>
      {selecting && (
        <ScrollView style={styles.bar} keyboardShouldPersistTaps="handled">
          <SelectionBar count={selecting.keys.size} style={{ paddingBottom: bottom }}>
            <Row style={styles.trailing}>
              <IconButton
                icon="checkbox-multiple-marked-outline"
                label={t('selectAll')}
                onPress={selectAll}
              />
              <IconButton icon="close" label={t('stopSelecting')} onPress={stopSelecting} />
            </Row>
            {selecting.keys.size > 0 && <Row style={styles.actions}>{props.selectionActions}</Row>}
          </SelectionBar>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, borderRadius: layout.radius },
  words: { flex: 1 },
  edgeToEdge: { marginHorizontal: -layout.gap },
  filters: { gap: 8, paddingHorizontal: layout.gap },
  listActions: { marginLeft: 'auto', maxWidth: '100%', gap: 4 },
  bar: { flexGrow: 0, maxHeight: '40%' },
  trailing: { marginLeft: 'auto', marginRight: 4 },
  actions: { width: '100%', gap: 0, marginLeft: -12, paddingBottom: 4 },
});
