import { Icon, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { cellStyles, FirstColumn, sizeOfColumn } from './cells';
import type { Column, SortOrder } from './columns';

export interface Sorting {
  /** The columns that can be sorted. */
  keys: readonly string[];
  order: SortOrder | undefined;
  onChange?: (order: SortOrder) => void;
}

function HeaderCell<Item>({
  column,
  sorting,
  size,
}: {
  column: Column<Item>;
  sorting: Sorting;
  size: ViewStyle;
}): ReactNode {
  const { ink } = useTheme().tones.info;
  const { key, title, alignRight } = column;
  const order = sorting.order?.key === key ? sorting.order : undefined;
  const style = [cellStyles.content, alignRight && cellStyles.right];
  const content = (
    <>
      <Text
        variant="labelMedium"
        style={{ color: ink, flexShrink: 1, textAlign: alignRight ? 'right' : 'left' }}
      >
        {title}
      </Text>
      {order && <Icon name={order.descending ? 'arrow-down' : 'arrow-up'} size={14} color={ink} />}
    </>
  );
  return (
    <View
      role="columnheader"
      aria-sort={order && (order.descending ? 'descending' : 'ascending')}
      style={size}
    >
      {sorting.keys.includes(key) ? (
        <TouchableRipple
          role="button"
          // Figures are first wanted from the largest down.
          onPress={() =>
            sorting.onChange?.({ key, descending: order ? !order.descending : Boolean(alignRight) })
          }
          style={style}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

export function TableHeader<Item>({
  columns: [first, ...others],
  sorting,
  firstColumnStyle,
  children,
}: {
  columns: Column<Item>[];
  sorting: Sorting;
  firstColumnStyle: object | undefined;
  /** Stands before the first column. */
  children: ReactNode;
}): ReactNode {
  const { fill } = useTheme().tones.info;
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[cellStyles.row, { minHeight: layout.target, backgroundColor: fill }]}
    >
      <FirstColumn column={first} check={children} style={firstColumnStyle}>
        {first && <HeaderCell column={first} sorting={sorting} size={cellStyles.fill} />}
      </FirstColumn>
      {others.map((column) => (
        <HeaderCell key={column.key} column={column} sorting={sorting} size={sizeOfColumn(column)} />
      ))}
    </View>
  );
}
