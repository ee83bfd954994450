import { layout, type Tone, useTheme } from '@batente/ui';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { CheckCell } from './cells';
import { type Column, columnsThatFit, widthOf } from './columns';
import { arrowKeyProps, stickyFooter } from './platform';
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
  /** Shown in place of the rows while there are none. */
  placeholder: ReactElement;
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
  const columns = columnsThatFit(table.columns, room - checkWidth);
  const allSelected = Boolean(total) && selection?.keys.size === total;

  return (
    <ScrollView
      horizontal
      // A screen that is hidden below another measures 0.
      onLayout={({ nativeEvent: { layout: box } }) => box.width > 0 && setRoom(box.width)}
      style={[styles.frame, { backgroundColor: colors.surface }]}
      contentContainerStyle={{ flex: 1, minWidth: widthOf(columns) + checkWidth }}
    >
      <View style={styles.fill}>
        <View
          role="table"
          aria-label={table.label}
          aria-rowcount={total === undefined ? -1 : total + 1}
          style={items.length > 0 && styles.fill}
          {...arrowKeyProps}
        >
          {/* FlashList reuses rows out of order, which Tab and screen readers would follow. */}
          <FlatList
            role="rowgroup"
            tabIndex={onOpen || selection ? undefined : 0}
            data={items}
            keyExtractor={keyOf}
            ListHeaderComponent={
              <TableHeader columns={columns} sorting={table.sorting}>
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
                columns={columns}
                selected={selection?.keys.has(keyOf(item))}
                stripe={table.stripeOf?.(item)}
                onToggle={() => selection?.toggle(keyOf(item))}
                onOpen={onOpen && (() => onOpen(item))}
              />
            )}
            ListFooterComponent={
              items.length > 0 && columns.some((column) => column.total) ? (
                <TotalsRow columns={columns} selectable={Boolean(selection)} />
              ) : null
            }
            ListFooterComponentStyle={stickyFooter}
            initialNumToRender={32}
            windowSize={5}
            onEndReached={isFocused ? table.onEndReached : undefined}
          />
        </View>
        {items.length === 0 ? table.placeholder : table.footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: layout.radius, boxShadow: '0 1px 3px rgba(8, 40, 64, 0.16)' },
  fill: { flex: 1 },
});
