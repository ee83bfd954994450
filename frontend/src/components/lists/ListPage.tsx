import { Icon, type IconName, layout, useTheme } from '@batente/ui';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { List } from '../../hooks/api';
import { EmptyState, type EmptyStateProps } from '../layouts/EmptyState';
import { column, type OpeningProps, PageOpening } from '../layouts/Page';
import { Loading, QueryView } from '../layouts/QueryView';

export interface ListPageProps<Item> extends OpeningProps {
  list: Omit<List<Item>, 'readAll'>;
  keyOf(item: Item): string;
  renderItem(item: Item, previous: Item | undefined): ReactNode;
  empty: EmptyStateProps;
  /** The floating button. */
  add?: { label: string; icon?: IconName; onPress(): void };
  /** Search, filters and whatever else stands above the items. */
  children?: ReactNode;
}

/** A screen that is one long list, with its loading, failed and empty states. */
export function ListPage<Item>({
  list,
  keyOf,
  renderItem,
  empty,
  add,
  children,
  ...opening
}: ListPageProps<Item>): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const view = useRef<FlashListRef<Item>>(null);
  const firstVisible = useRef(0);
  const items = list.data ?? [];

  // On the web a hidden FlashList measures its rows as empty and draws every one of them.
  if (!useIsFocused()) return null;
  return (
    <View role="main" style={styles.page}>
      <FlashList
        ref={view}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={[column, styles.item]}>{renderItem(item, items[index - 1])}</View>
        )}
        ListHeaderComponent={
          <View style={[column, styles.header]}>
            <PageOpening {...opening} />
            {children}
          </View>
        }
        ListEmptyComponent={
          <View style={column}>
            <QueryView query={list}>{() => <EmptyState {...empty} />}</QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={{ minHeight: bottom + (add ? 88 : layout.gap) }}>
            {list.loadMore && list.isFetching && <Loading />}
          </View>
        }
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        onScroll={() => (firstVisible.current = view.current?.getFirstVisibleIndex() ?? 0)}
        initialScrollIndex={
          firstVisible.current > 0 && firstVisible.current < items.length ? firstVisible.current : undefined
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      {add && (
        <View style={[column, styles.addArea, { bottom: bottom + layout.gap }]}>
          <TouchableRipple
            role="button"
            aria-label={add.label}
            borderless
            onPress={() => add.onPress()}
            style={[styles.add, { backgroundColor: colors.primary }]}
          >
            <Icon name={add.icon ?? 'plus'} size={26} color={colors.onPrimary} />
          </TouchableRipple>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: 12, paddingTop: layout.gap, paddingBottom: 10 },
  item: { paddingVertical: 5 },
  addArea: {
    position: 'absolute',
    alignItems: 'flex-end',
    maxWidth: layout.columnWidth + 160,
    pointerEvents: 'box-none',
  },
  add: { padding: 15, borderRadius: 16, boxShadow: '0 3px 8px rgba(8, 40, 64, 0.35)' },
});
