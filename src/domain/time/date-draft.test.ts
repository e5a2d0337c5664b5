import { createDateDraft, isDateDraftComplete, parseDateDraft } from './date-draft';

test.each([
  ['1996', '3', '4', '1996-03-04'],
  [' 2000 ', '02', '29', '2000-02-29'],
  ['١٩٩٦', '١٢', '٣١', '1996-12-31'],
])('reads %j, %j, %j as %s', (year, month, day, value) => {
  expect(parseDateDraft({ year, month, day })).toEqual({ isValid: true, value });
});

test.each([
  ['1996', '', '4', 'Enter the month, day and year'],
  ['1996', 'Mar', '4', 'Use only digits in the date'],
  ['96', '3', '4', 'Enter the year as four digits'],
  ['1996', '0', '4', 'The month must be from 1 to 12'],
  ['1996', '13', '4', 'The month must be from 1 to 12'],
  ['1996', '011', '4', 'Use at most two digits for the month and the day'],
  ['1996', '3', '012', 'Use at most two digits for the month and the day'],
  ['1996', '3', '0', 'The day must be 1 or later'],
  ['1996', '4', '31', 'That month has only 30 days'],
  ['1997', '2', '29', 'That month has only 28 days'],
])('rejects %j, %j, %j with "%s"', (year, month, day, message) => {
  expect(parseDateDraft({ year, month, day })).toEqual({ isValid: false, message });
});

test('a draft parses back to the day it was created from', () => {
  expect(parseDateDraft(createDateDraft('1996-03-04')).value).toBe('1996-03-04');
});

test.each([
  ['1996', '4', true],
  ['199', '4', false],
  ['1996', ' ', false],
])('isDateDraftComplete with year %j and day %j is %s', (year, day, expected) => {
  expect(isDateDraftComplete({ year, month: '3', day })).toBe(expected);
});
