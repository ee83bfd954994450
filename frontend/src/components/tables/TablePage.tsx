import type { DownloadedFile, SpreadsheetFormat } from '@batente/domain';
import { Button, layout, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { List } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';
import { usePersonRuntime } from '../../runtime/contexts';
import { EmptyState } from '../layouts/EmptyState';
import { QueryView } from '../layouts/QueryView';
import { Row } from '../layouts/Row';
import { ListPage, type ListPageProps } from '../lists/ListPage';
import { SearchBar } from '../lists/SearchBar';
import { Quiet } from '../Quiet';
import { sortItems, type SortOrder } from './columns';
import { ExportButton } from './ExportButton';
import { Table, type TableProps } from './Table';
import type { Sorting } from './TableHeader';

interface Props<Item> extends TableProps<Item>, ListPageProps<Item> {
  list: List<Item>;
  /** Stands above the search on a phone too, where `children` come below it. */
  header?: ReactNode;
  search?: { label: string; value: string; onChange(text: string): void };
  filters?: ReactNode;
  /** Buttons for the whole list. */
  actions?: ReactNode;
  /** Buttons for the selected rows, in a bar below the table. */
  selectionActions?: ReactNode;
  /** "12 employees" */
  countText?: (count: number) => string;
  /** For a list that the server sorts. Without it, one that has loaded whole is sorted here. */
  sorting?: Sorting;
  /** The exported file's name, if it is not the label. Null for a list with an export of its own. */
  exportName?: string | null;
}

export function useShowsTables(): boolean {
  return useWindowDimensions().width >= layout.tablesFrom;
}

function WideList<Item>(props: Props<Item>): ReactNode {
  const { t } = useTranslation('table');
  const { tones } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { api } = usePersonRuntime();
  const { showError } = useMessages();
  const [ownOrder, setOwnOrder] = useState<SortOrder>();
  const { list, columns, keyOf, selection, search, add, exportName = props.label } = props;

  const valued = columns.filter((column) => column.value);
  const sortsHere = !props.sorting && !list.loadMore;
  const order = sortsHere ? ownOrder : undefined;
  const ownSorting = { keys: sortsHere ? valued.map(({ key }) => key) : [], order, onChange: setOwnOrder };
  const items = sortItems(list.data ?? [], columns, order);
  const total = list.total ?? (list.loadMore ? undefined : list.data?.length);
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
          {total ? <Quiet>{props.countText?.(total) ?? t('count', { count: total })}</Quiet> : null}
          {exportName !== null && items.length > 0 && (
            <ExportButton fetchFile={(format) => exportRows(exportName, format)} />
          )}
          {props.actions}
          {add && (
            <Button icon={add.icon ?? 'plus'} onPress={add.onPress}>
              {add.label}
            </Button>
          )}
        </Row>
      </Row>
      <Table
        {...props}
        items={items}
        total={total}
        sorting={props.sorting ?? ownSorting}
        placeholder={<QueryView query={list}>{() => <EmptyState {...props.empty} />}</QueryView>}
        footer={
          list.loadMore && list.isFetching ? (
            <ActivityIndicator aria-hidden size={20} style={styles.loadingMore} />
          ) : null
        }
        onEndReached={list.loadMore}
        onSelectAll={() => void readAll().then((all) => selection?.set(all.map(keyOf)), showError)}
      />
      {selection && selectedCount > 0 && (
        <Row style={[styles.toolbar, styles.selectionBar, { backgroundColor: tones.info.fill }]}>
          <Text role="status" variant="titleSmall" style={{ color: tones.info.ink }}>
            {t('selected', { count: selectedCount })}
          </Text>
          <Row style={styles.stretch}>{props.selectionActions}</Row>
          <Button kind="text" onPress={() => selection.set([])}>
            {t('clearSelection')}
          </Button>
        </Row>
      )}
    </View>
  );
}

/** A screen that is one list: a table where there is room for one, and cards elsewhere. */
export function TablePage<Item>(props: Props<Item>): ReactNode {
  const { search, filters, actions, children } = props;
  if (useShowsTables()) return <WideList {...props} />;
  return (
    <ListPage {...props}>
      {props.header}
      {search && <SearchBar {...search} />}
      {filters || actions ? (
        <Row>
          {filters}
          {actions}
        </Row>
      ) : null}
      {children}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 10, paddingTop: 10, paddingHorizontal: layout.gap },
  toolbar: { minHeight: 48 },
  selectionBar: { paddingLeft: layout.gap, borderRadius: layout.radius },
  search: { flexGrow: 1, flexBasis: 200, maxWidth: 360 },
  stretch: { flex: 1 },
  trailing: { marginLeft: 'auto' },
  loadingMore: { position: 'absolute', right: 24, bottom: 8 },
});
