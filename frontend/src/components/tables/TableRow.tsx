import { type Tone, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';
import { cellStyles, CellText, CheckCell, sizeOfColumn, textOfCell } from './cells';
import type { Column } from './columns';

interface Props<Item> {
  item: Item;
  index: number;
  columns: Column<Item>[];
  /** Undefined in a table with no selection. */
  selected: boolean | undefined;
  stripe: Tone | undefined;
  onToggle(): void;
  onOpen: (() => void) | undefined;
}

/** The whole row opens its item for a pointer. A keyboard or a screen reader has the button in its first cell. */
export function TableRow<Item>({
  item,
  index,
  columns,
  selected,
  stripe,
  onToggle,
  onOpen,
}: Props<Item>): ReactNode {
  const { t } = useTranslation('table');
  const { colors, tones } = useTheme();
  const [hovered, setHovered] = useState(false);
  const resting = hovered ? colors.background : colors.surface;
  const edges = [
    `inset 0 -1px 0 ${colors.outlineVariant}`,
    ...(stripe ? [`inset 4px 0 0 ${tones[stripe].ink}`] : []),
  ];

  function cell(column: Column<Item>, position: number): ReactNode {
    const isFirst = position === 0;
    const style = [cellStyles.content, column.alignRight && cellStyles.right];
    const drawn = column.render ? column.render(item) : textOfCell(column.value?.(item));
    const content = typeof drawn === 'string' ? <CellText strong={isFirst}>{drawn}</CellText> : drawn;
    return (
      <View key={column.key} role={isFirst ? 'rowheader' : 'cell'} style={sizeOfColumn(column)}>
        {isFirst && onOpen ? (
          <Pressable role="button" onPress={onOpen} style={style}>
            {content}
          </Pressable>
        ) : (
          <View style={style}>{content}</View>
        )}
      </View>
    );
  }

  return (
    <Pressable
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={({ pressed }) => [
        cellStyles.row,
        {
          backgroundColor: selected || (pressed && onOpen) ? tones.neutral.fill : resting,
          boxShadow: edges.join(', '),
          cursor: onOpen ? 'pointer' : 'auto',
        },
      ]}
    >
      {selected !== undefined && (
        <CheckCell
          role="cell"
          label={t('select', { name: textOfCell(columns[0]?.value?.(item)) })}
          checked={selected}
          onPress={onToggle}
        />
      )}
      {columns.map(cell)}
    </Pressable>
  );
}

export function TotalsRow<Item>({
  columns,
  selectable,
}: {
  columns: Column<Item>[];
  selectable: boolean;
}): ReactNode {
  const { ink, fill } = useTheme().tones.info;
  return (
    <View role="row" style={[cellStyles.row, { backgroundColor: fill }]}>
      {selectable && <View role="cell" style={cellStyles.check} />}
      {columns.map((column, position) => (
        <View key={column.key} role={position === 0 ? 'rowheader' : 'cell'} style={sizeOfColumn(column)}>
          <View style={[cellStyles.content, column.alignRight && cellStyles.right]}>
            <Text variant="titleSmall" style={[cellStyles.text, { color: ink }]}>
              {column.total}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
