import { groupIntoLogItems, listSupplementLogs } from './day-log';

const ENTRIES = [
  { id: 'zinc-1', logGroupId: 'morning', supplementId: 'multi' },
  { id: 'iron', logGroupId: null, supplementId: null },
  { id: 'copper-1', logGroupId: 'morning', supplementId: 'multi' },
  { id: 'zinc-2', logGroupId: 'evening', supplementId: 'multi' },
  { id: 'detached', logGroupId: null, supplementId: 'multi' },
];

test('groupIntoLogItems makes one item per log, in order of its first entry', () => {
  const entryIds = groupIntoLogItems(ENTRIES).map(({ entries }) => entries.map(({ id }) => id));
  expect(entryIds).toEqual([['zinc-1', 'copper-1'], ['iron'], ['zinc-2'], ['detached']]);
});

test('listSupplementLogs excludes an entry that left its log group', () => {
  expect(listSupplementLogs(ENTRIES, 'multi').map(({ id }) => id)).toEqual(['morning', 'evening']);
});
