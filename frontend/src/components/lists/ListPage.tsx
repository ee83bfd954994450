import { layout, useIsDesktop } from '@batente/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { List } from '../../hooks/api';
import { EmptyState, type EmptyStateProps } from '../layouts/EmptyState';
import { column, type OpeningProps, PageOpening } from '../layouts/Page';
import { Loading, QueryView } from '../layouts/QueryView';
import { type AddAction, AddButton, FloatingAddButton } from './AddButton';
import { LongList } from './LongList';

export interface ListPageProps<Item> extends OpeningProps {
  list: Omit<List<Item>, 'readAll'>;
  keyOf(item: Item): string;
  renderItem(item: Item, previous: Item | undefined): ReactNode;
  empty: EmptyStateProps;
  add?: AddAction;
  /** Search, filters and whatever else stands above the items. */
  children?: ReactNode;
}

/** The list's main button, unless the empty state is showing the same one. */
export function shownAddAction<Item>({ list, empty, add }: ListPageProps<Item>): AddAction | undefined {
  return list.data?.length === 0 && empty.action === add ? undefined : add;
}

/** A screen that is one long list, with its loading, failed and empty states. */
export function ListPage<Item>(props: ListPageProps<Item>): ReactNode {
  const { list, keyOf, renderItem, empty, heading, intro, children } = props;
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const items = list.data ?? [];
  const add = shownAddAction(props);
  const floatingAdd = !isDesktop && add;
  const opening = <PageOpening heading={heading} intro={intro} />;

  return (
    <View role="main" style={styles.fill}>
      <LongList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={[column, styles.item]}>{renderItem(item, items[index - 1])}</View>
        )}
        ListHeaderComponent={
          <View style={[column, styles.header]}>
            {isDesktop && add ? (
              <View style={styles.opening}>
                <View style={styles.fill}>{opening}</View>
                <AddButton {...add} />
              </View>
            ) : (
              opening
            )}
            {children}
          </View>
        }
        ListEmptyComponent={
          <View style={column}>
            <QueryView query={list}>{() => <EmptyState {...empty} />}</QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={{ minHeight: bottom + (floatingAdd ? 88 : layout.gap) }}>
            {list.loadMore && list.isFetching && <Loading />}
          </View>
        }
        onEndReached={isFocused ? list.loadMore : undefined}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
      />
      {floatingAdd && <FloatingAddButton {...floatingAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 12, paddingTop: layout.gap, paddingBottom: 10 },
  item: { paddingVertical: 5 },
  opening: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
});
