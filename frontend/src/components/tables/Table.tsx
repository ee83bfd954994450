import { layout, type Tone, useTheme } from '@batente/ui';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CheckCell } from './cells';
import { type Column, columnsThatFit, widthOf } from './columns';
import { arrowKeyProps, focusMargins, sidewaysStyles, stickyFooter } from './platform';
import { type Sorting, TableHeader } from './TableHeader';
import { TableRow, TotalsRow } from './TableRow';
import type { Selection } from './use-selection';

export interface TableProps<Item> {
  /** Names the table for screen readers, and its exported file. */
  label: string;
  columns: Column<Item>[];
  keyOf(item: Item): string;
  onOpen?: (item: Item) => void;
  /** A status stripe down a row's left side. */
  stripeOf?: (item: Item) => Tone | undefined;
  selection?: Selection;
}

interface Props<Item> extends TableProps<Item> {
  items: Item[];
  /** Of the whole list, if it is known. */
  total: number | undefined;
  sorting: Sorting;
  footer: ReactElement | null;
  onEndReached: (() => void) | undefined;
  onSelectAll(): void;
}

/** The grid of a `TablePage`. Its header and totals stay in view while the rows scroll. */
export function Table<Item>({ items, total, selection, keyOf, onOpen, ...table }: Props<Item>): ReactNode {
  const { t } = useTranslation('table');
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [room, setRoom] = useState(Infinity);
  const checkWidth = selection ? layout.target : 0;
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const scaled = table.columns.map((column) => ({ ...column, width: column.width * scale }));
  const columns = columnsThatFit(scaled, room - checkWidth);
  const width = widthOf(columns) + checkWidth;
  const sideways = width > room ? sidewaysStyles(width) : {};
  const rowLayout = { columns, firstColumnStyle: sideways.firstColumn };
  const isSelected = (item: Item): boolean | undefined => selection?.keys.has(keyOf(item));
  const toggle = (item: Item): void => selection?.toggle(keyOf(item));
  const allSelected = (selection?.keys.size ?? 0) >= (total || 1) && items.every(isSelected);

  return (
    <ScrollView
      horizontal
      // A screen that is hidden below another measures 0.
      onLayout={({ nativeEvent: { layout: box } }) => box.width > 0 && setRoom(box.width)}
      style={[styles.frame, { backgroundColor: colors.surface }]}
      contentContainerStyle={[styles.fill, sideways.frame]}
    >
      <View style={styles.fill}>
        <View
          role="table"
          aria-label={table.label}
          aria-rowcount={total === undefined ? -1 : total + 1}
          style={styles.fill}
          {...arrowKeyProps}
        >
          {/* FlashList reuses rows out of order, which Tab and screen readers would follow. */}
          <FlatList
            role="rowgroup"
            tabIndex={onOpen || selection ? undefined : 0}
            style={[focusMargins, sideways.list]}
            contentContainerStyle={sideways.rows}
            data={items}
            keyExtractor={keyOf}
            ListHeaderComponent={
              <TableHeader {...rowLayout} sorting={table.sorting}>
                {selection && (
                  <CheckCell
                    role="columnheader"
                    label={t('selectAll')}
                    checked={allSelected}
                    onPress={allSelected ? () => selection.set([]) : table.onSelectAll}
                  />
                )}
              </TableHeader>
            }
            stickyHeaderIndices={[0]}
            renderItem={({ item, index }) => (
              <TableRow
                item={item}
                index={index}
                {...rowLayout}
                selected={isSelected(item)}
                stripe={table.stripeOf?.(item)}
                onToggle={toggle}
                onOpen={onOpen}
              />
            )}
            ListFooterComponent={
              columns.some((column) => column.total) ? (
                <TotalsRow {...rowLayout} selectable={Boolean(selection)} />
              ) : null
            }
            ListFooterComponentStyle={stickyFooter}
            initialNumToRender={32}
            // A few rows on each frame, since many at once would hold the scrolling up.
            scrollEventThrottle={16}
            maxToRenderPerBatch={2}
            updateCellsBatchingPeriod={16}
            windowSize={3}
            onEndReached={isFocused ? table.onEndReached : undefined}
          />
        </View>
        {table.footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: layout.radius, boxShadow: '0 1px 3px rgba(8, 40, 64, 0.16)' },
  fill: { flex: 1 },
});
