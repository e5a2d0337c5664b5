import { readFileSync } from 'node:fs';

import { parseBackup } from './backup-parser';

const TODAY = '2027-01-07';
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

function editBackup(edit) {
  const backup = JSON.parse(BACKUP_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_, value) {
  const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n'),
  ],
  ['reversed keys', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys)],
  ['timestamps with an offset', BACKUP_TEXT.replaceAll('.000Z', '+00:00')],
])('a backup saved again with %s reads the same', (_, text) => {
  expect(parseBackup(text, TODAY)).toEqual(parseBackup(BACKUP_TEXT, TODAY));
});

test.each([
  ['is empty', ' \n'],
  ['cut off', BACKUP_TEXT.slice(0, -40)],
  ['not a Modicum backup', 'date,amount\n2027-01-07,5'],
  ['not a Modicum backup', '{"version":1,"entries":[]}'],
  ['not a Modicum backup', 'null'],
  ['newer version', editBackup((backup) => (backup.version = 2))],
])('an unusable file is refused with "%s"', (message, text) => {
  expect(() => parseBackup(text, TODAY)).toThrow(message);
});

test.each([
  ['amount', { amount: 0 }],
  ['amount', { amount: '18' }],
  ['amount', { typedAmount: 123 }],
  ['nutrientId', { nutrientId: 'sodium' }],
  ['dayKey', { dayKey: '2027-02-30' }],
  ['dayKey', { dayKey: '2020-01-01' }],
  ['takenAt', { takenAt: '01/07/2027' }],
  ['source', { source: undefined }],
])('an entry with a bad %s is named: %j', (fieldName, fields) => {
  const text = editBackup((backup) => Object.assign(backup.entries[1], fields));
  expect(() => parseBackup(text, TODAY)).toThrow(`entry 2 has a missing or invalid “${fieldName}”`);
});

test.each([
  ['entry 2 repeats another’s “id”', ({ entries }) => (entries[1].id = entries[0].id)],
  [
    'entry 1 names a supplement that is not in the file',
    ({ entries }) => (entries[0].supplementId = 'missing'),
  ],
  ['entry 1 is invalid', ({ entries }) => (entries[0] = null)],
  [
    'supplement 1 has a missing or invalid “ingredients”',
    ({ supplements }) => (supplements[0].ingredients = []),
  ],
  ['reminder 1 has a missing or invalid “time”', ({ reminders }) => (reminders[0].time = '24:00')],
  [
    'reminder 1 has a missing or invalid “weekdays”',
    ({ reminders }) => Object.assign(reminders[0], { kind: 'weekly', weekdays: [] }),
  ],
  ['the profile has an impossible birth date', ({ profile }) => (profile.birthDate = '2030-01-01')],
  ['the file has a missing or invalid “entries”', (backup) => delete backup.entries],
])('a bad record is refused with "%s"', (message, edit) => {
  expect(() => parseBackup(editBackup(edit), TODAY)).toThrow(message);
});
