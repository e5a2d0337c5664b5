import { formatCount, formatList } from './text';

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [2, '2 entries'],
])('formatCount writes %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});

test.each([
  [[], ''],
  [['iron'], 'iron'],
  [['iron', 'zinc'], 'iron and zinc'],
  [['iron', 'zinc', 'copper'], 'iron, zinc and copper'],
])('formatList writes %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
