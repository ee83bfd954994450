import { expect, test } from 'vitest';
import { columnsThatFit, sortItems } from './columns';

const column = (key, fields = {}) => ({ key, title: key, width: 100, value: (item) => item, ...fields });
const sorted = (items, descending = false) => sortItems(items, [column('a')], { key: 'a', descending });

test('rows sort as people read them, with empty cells last', () => {
  expect(sorted(['Zé', null, 'bia', 'Álvaro'])).toEqual(['Álvaro', 'bia', 'Zé', null]);
  expect(sorted([null, '9:30', '10:00'], true)).toEqual(['10:00', '9:30', null]);
  expect(sorted([2, -10, -1.5])).toEqual([-10, -1.5, 2]);
  expect(sorted([{ date: '2027-01-02' }, { date: '2026-12-31' }])[0]).toEqual({ date: '2026-12-31' });
});

test('a narrow window drops optional columns from the end, and no others', () => {
  const columns = [
    column('a'),
    column('b', { optional: true }),
    column('c', { optional: true }),
    column('d'),
  ];
  const keysAt = (room) =>
    columnsThatFit(columns, room)
      .map(({ key }) => key)
      .join('');
  expect([400, 399, 50].map(keysAt)).toEqual(['abcd', 'abd', 'ad']);
});

test('when that is not enough, as few columns as it takes share one', () => {
  const columns = [
    column('a'),
    ...[...'bcde'].map((key) => column(key, { foldsInto: 'Others' })),
    column('f'),
  ];
  const keysOf = (some) => some.map(({ key, folded }) => (folded ? `(${keysOf(folded)})` : key)).join('');
  expect([600, 599, 499, 50].map((room) => keysOf(columnsThatFit(columns, room)))).toEqual([
    'abcdef',
    'ab(cde)f',
    'a(bcde)f',
    'a(bcde)f',
  ]);
});
