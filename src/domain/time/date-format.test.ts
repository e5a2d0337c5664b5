import { AR_EG, DE_DE, EN_GB_12_HOUR, EN_US, JA_JP } from '../../../test/locales';
import {
  formatDay,
  formatDayLabel,
  formatDayPhrase,
  formatTime,
  formatTimestamp,
  getDateFieldOrder,
} from './date-format';

const TODAY = '2027-01-07';

// ICU versions differ in the space character that precedes AM and PM.
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-05', 'Tue, Jan 5'],
  ['2026-12-28', 'Mon, Dec 28, 2026'],
])('formatDayLabel writes %s as "%s"', (dayKey, expected) => {
  expect(formatDayLabel(dayKey, TODAY, EN_US)).toBe(expected);
});

test.each([
  ['2027-01-08', 'tomorrow'],
  ['2027-01-07', 'today'],
  ['2027-01-06', 'yesterday'],
  ['2027-01-05', 'on Jan 5'],
])('formatDayPhrase writes %s as "%s"', (dayKey, expected) => {
  expect(formatDayPhrase(dayKey, TODAY, EN_US)).toBe(expected);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'formatDay keeps the day in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(formatDay(TODAY, 'full', EN_US)).toBe('January 7, 2027');
  },
);

test('formatDay uses the Gregorian year where the default calendar differs', () => {
  expect(formatDay(TODAY, 'numeric', { ...EN_US, languageTag: 'th-TH' })).toContain('2027');
});

test.each([
  ['00:30', '12:30 AM', EN_US],
  ['20:05', '8:05 PM', EN_US],
  ['20:05', '20:05', DE_DE],
  ['00:30', '12:30 am', EN_GB_12_HOUR],
  ['12:30', '12:30 pm', EN_GB_12_HOUR],
])('formatTime writes %s as "%s"', (time, expected, locale) => {
  expect(normalizeSpaces(formatTime(time, locale))).toBe(expected);
});

test('formatTimestamp follows a time zone change', () => {
  const timestamp = '2027-01-07T16:00:00.000Z';
  setTimeZone('America/Los_Angeles');
  expect(normalizeSpaces(formatTimestamp(timestamp, EN_US))).toBe('8:00 AM');
  setTimeZone('Europe/Berlin');
  expect(normalizeSpaces(formatTimestamp(timestamp, EN_US))).toBe('5:00 PM');
});

test.each([
  { locale: EN_US, expected: ['month', 'day', 'year'] },
  { locale: DE_DE, expected: ['day', 'month', 'year'] },
  { locale: AR_EG, expected: ['day', 'month', 'year'] },
  { locale: JA_JP, expected: ['year', 'month', 'day'] },
])('the date field order in $locale.languageTag is $expected', ({ locale, expected }) => {
  expect(getDateFieldOrder(locale)).toEqual(expected);
});
