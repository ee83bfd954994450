import { type Tone, useTheme } from '@batente/ui';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { cellStyles, CellText, CheckCell, FirstColumn, sizeOfColumn, textOfCell } from './cells';
import { type Column, widthOf } from './columns';
import { isolatedRow } from './platform';

interface RowLayout<Item> {
  columns: Column<Item>[];
  /** Set while the table scrolls sideways. */
  firstColumnStyle: object | undefined;
}

interface Props<Item> extends RowLayout<Item> {
  item: Item;
  index: number;
  /** Undefined in a table with no selection. */
  selected: boolean | undefined;
  stripe: Tone | undefined;
  onToggle(item: Item): void;
  onOpen: ((item: Item) => void) | undefined;
}

const asCellText = (content: ReactNode, strong?: boolean): ReactNode =>
  typeof content === 'string' ? content !== '' && <CellText strong={strong}>{content}</CellText> : content;

type CellProps = Pick<Column<unknown>, 'width' | 'grow' | 'alignRight'> & { children: ReactNode };

// A screen makes its columns anew each time that it is drawn, but a cell of plain text is then still the same.
const Cell = memo(function Cell({ alignRight, children, ...size }: CellProps): ReactNode {
  return (
    <View role="cell" style={[cellStyles.content, alignRight && cellStyles.right, sizeOfColumn(size)]}>
      {asCellText(children)}
    </View>
  );
});

/** The cells after a row's first. One of folded columns names each figure that it holds. */
function laterCells<Item>(
  columns: Column<Item>[],
  contentOf: (column: Column<Item>) => ReactNode,
  isFilled: (column: Column<Item>) => unknown,
): ReactNode {
  return columns.slice(1).map((column) => (
    <Cell key={column.key} width={column.width} grow={column.grow} alignRight={column.alignRight}>
      {column.folded ? (
        <View style={styles.folded}>
          {column.folded.filter(isFilled).map((part) => (
            <View key={part.key} style={styles.part}>
              <CellText>{part.title}</CellText>
              <View>{asCellText(contentOf(part))}</View>
            </View>
          ))}
        </View>
      ) : (
        contentOf(column)
      )}
    </Cell>
  ));
}

/** The whole row opens its item for a pointer. A keyboard or a screen reader has the button in its first cell. */
function ItemRow<Item>({ item, index, columns, selected, stripe, ...row }: Props<Item>): ReactNode {
  const { t } = useTranslation('table');
  const { colors, tones } = useTheme();
  const [hovered, setHovered] = useState(false);
  const resting = hovered ? colors.background : colors.surface;
  const edges = [
    `inset 0 -1px 0 ${colors.outlineVariant}`,
    ...(stripe ? [`inset 4px 0 0 ${tones[stripe].ink}`] : []),
  ];
  const open = row.onOpen && ((): void => row.onOpen?.(item));
  const contentOf = (column: Column<Item> | undefined): ReactNode =>
    column?.render ? column.render(item) : textOfCell(column?.value?.(item));
  const name = asCellText(contentOf(columns[0]), true);

  return (
    <Pressable
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={({ pressed }) => [
        cellStyles.row,
        isolatedRow,
        {
          backgroundColor: selected || (pressed && open) ? tones.neutral.fill : resting,
          boxShadow: edges.join(', '),
          cursor: open ? 'pointer' : 'auto',
        },
      ]}
    >
      <FirstColumn
        column={columns[0]}
        style={row.firstColumnStyle}
        check={
          selected !== undefined && (
            <CheckCell
              role="cell"
              label={t('select', { name: textOfCell(columns[0]?.value?.(item)) })}
              checked={selected}
              onPress={() => row.onToggle(item)}
            />
          )
        }
      >
        <View role="rowheader" style={cellStyles.fill}>
          {open ? (
            <Pressable role="button" onPress={open} style={cellStyles.content}>
              {name}
            </Pressable>
          ) : (
            <View style={cellStyles.content}>{name}</View>
          )}
        </View>
      </FirstColumn>
      {laterCells(columns, contentOf, (column) => column.value?.(item))}
    </Pressable>
  );
}

/** The list draws all its rows again whenever one scrolls into view. */
export const TableRow = memo(ItemRow) as typeof ItemRow;

/** Folded columns have many totals, so their cell takes the room of the columns after it. */
function withWideFoldedColumn<Item>(columns: Column<Item>[]): Column<Item>[] {
  const folded = columns.find((column) => column.folded);
  if (!folded) return columns;
  const joined = columns.slice(columns.indexOf(folded));
  const grow = joined.reduce((sum, column) => sum + (column.grow ?? 0), 0);
  return [...columns.slice(0, -joined.length), { ...folded, width: widthOf(joined), grow }];
}

export function TotalsRow<Item>({
  columns,
  firstColumnStyle,
  selectable,
}: RowLayout<Item> & { selectable: boolean }): ReactNode {
  const { fill } = useTheme().tones.info;
  const totalOf = (column: Column<Item> | undefined): ReactNode => (
    <CellText strong tone="info">
      {column?.total}
    </CellText>
  );
  return (
    <View role="row" style={[cellStyles.row, { backgroundColor: fill }]}>
      <FirstColumn
        column={columns[0]}
        style={firstColumnStyle}
        check={selectable && <View role="cell" style={cellStyles.check} />}
      >
        <View role="rowheader" style={cellStyles.content}>
          {totalOf(columns[0])}
        </View>
      </FirstColumn>
      {laterCells(withWideFoldedColumn(columns), totalOf, ({ total }) => total)}
    </View>
  );
}

const styles = StyleSheet.create({
  folded: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  part: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
});
