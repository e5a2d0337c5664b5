import { addDays, countDaysBetween, isValidDayKey, listDays, toDayKey } from './days';

test.each([
  ['Asia/Singapore', '2027-01-06T16:30Z'],
  ['Asia/Singapore', '2027-01-07T15:30Z'],
  ['America/Los_Angeles', '2027-01-07T08:30Z'],
  ['America/Los_Angeles', '2027-01-08T07:30Z'],
  ['Pacific/Kiritimati', '2027-01-06T10:00Z'],
])('in %s, %s falls on 7 January', (timeZone, timestamp) => {
  setTimeZone(timeZone);
  expect(toDayKey(new Date(timestamp))).toBe('2027-01-07');
});

test.each([
  ['a year end', '2027-01-07', -10, '2026-12-28'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['a 23-hour day', '2027-03-14', 1, '2027-03-15'],
  ['a 25-hour day', '2027-11-07', 1, '2027-11-08'],
])('counts whole days across %s', (_, startDay, dayCount, endDay) => {
  setTimeZone('America/Los_Angeles');
  expect(addDays(startDay, dayCount)).toBe(endDay);
  expect(countDaysBetween(startDay, endDay)).toBe(dayCount);
});

test('listDays includes both ends', () => {
  expect(listDays('2027-02-27', '2027-03-01')).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

test.each([
  ['2000-02-29', true],
  ['1900-02-29', false],
  ['2027-13-01', false],
  ['2027-1-7', false],
  ['', false],
])('isValidDayKey(%j) is %s', (text, expected) => {
  expect(isValidDayKey(text)).toBe(expected);
});
