import type { DownloadedFile, SpreadsheetFormat } from '@batente/domain';
import { Button, layout, Spinner } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePersonRuntime } from '../../runtime/contexts';
import { EmptyState } from '../layouts/EmptyState';
import { QueryView } from '../layouts/QueryView';
import { Row } from '../layouts/Row';
import { AddButton } from '../lists/AddButton';
import { shownAddAction } from '../lists/ListPage';
import { SearchBar } from '../lists/SearchBar';
import { CardList } from './CardList';
import { sortItems, type SortOrder } from './columns';
import { ExportButton } from './ExportButton';
import { RowCount, totalOf } from './RowCount';
import { SelectionBar } from './SelectionBar';
import { Table } from './Table';
import type { TablePageProps } from './table-page-props';
import { useSelectAll } from './use-selection';

export function useShowsTables(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= layout.tablesFrom * Math.max(fontScale, 1);
}

function WideList<Item>(props: TablePageProps<Item>): ReactNode {
  const { t } = useTranslation('table');
  const { bottom } = useSafeAreaInsets();
  const { api } = usePersonRuntime();
  const selectAll = useSelectAll(props);
  const [ownOrder, setOwnOrder] = useState<SortOrder>();
  const { list, columns, selection, search, exportName = props.label } = props;
  const add = shownAddAction(props);

  const valued = columns.filter((column) => column.value);
  const sortsHere = !props.sorting && !list.loadMore;
  const order = sortsHere ? ownOrder : undefined;
  const ownSorting = { keys: sortsHere ? valued.map(({ key }) => key) : [], order, onChange: setOwnOrder };
  const items = sortItems(list.data ?? [], columns, order);
  const readAll = async (): Promise<Item[]> => (list.loadMore && list.readAll ? list.readAll() : items);
  async function exportRows(name: string, format: SpreadsheetFormat): Promise<DownloadedFile> {
    const rows = (await readAll()).map((item) => valued.map((column) => column.value?.(item) ?? null));
    return api.exportTable({ body: { name, format, headers: valued.map(({ title }) => title), rows } });
  }
  const selectedCount = selection?.keys.size ?? 0;

  return (
    <View role="main" style={[styles.page, { paddingBottom: bottom + 12 }]}>
      {props.header}
      {props.children}
      <Row style={styles.toolbar}>
        {search && (
          <View style={styles.search}>
            <SearchBar {...search} />
          </View>
        )}
        {props.filters}
        <Row style={styles.trailing}>
          <RowCount {...props} />
          {exportName !== null && items.length > 0 && (
            <ExportButton fetchFile={(format) => exportRows(exportName, format)} />
          )}
          {props.actions}
          {add && <AddButton {...add} />}
        </Row>
      </Row>
      {items.length === 0 ? (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryView query={list}>{() => <EmptyState {...props.empty} />}</QueryView>
        </ScrollView>
      ) : (
        <Table
          {...props}
          items={items}
          total={totalOf(list)}
          sorting={props.sorting ?? ownSorting}
          footer={list.loadMore && list.isFetching ? <Spinner style={styles.loadingMore} /> : null}
          onEndReached={list.loadMore}
          onSelectAll={selectAll}
        />
      )}
      {selection && selectedCount > 0 && (
        <SelectionBar count={selectedCount} style={styles.selectionBar}>
          <Row style={styles.stretch}>{props.selectionActions}</Row>
          <Button kind="text" onPress={() => selection.set([])}>
            {t('clearSelection')}
          </Button>
        </SelectionBar>
      )}
    </View>
  );
}

/** A screen that is one list: a table where there is room for one, and cards elsewhere. */
export function TablePage<Item>(props: TablePageProps<Item>): ReactNode {
  return useShowsTables() ? <WideList {...props} /> : <CardList {...props} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 10, paddingTop: 10, paddingHorizontal: layout.gap },
  toolbar: { minHeight: 48 },
  placeholder: { paddingTop: 40 },
  selectionBar: { borderRadius: layout.radius },
  search: { flexGrow: 1, flexBasis: 200, maxWidth: 360 },
  stretch: { flex: 1, gap: 0 },
  trailing: { marginLeft: 'auto' },
  loadingMore: { position: 'absolute', right: 24, bottom: 8 },
});
