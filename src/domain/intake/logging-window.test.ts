import { assertInLoggingWindow, clampToLoggingWindow, getDefaultEntryTime } from './logging-window';

test.each([
  ['2026-12-27', '2026-12-28'],
  ['2026-12-28', '2026-12-28'],
  ['2027-01-07', '2027-01-07'],
  ['2027-01-08', '2027-01-07'],
])('on 7 January, %s is clamped to %s', (dayKey, expected) => {
  expect(clampToLoggingWindow(dayKey, '2027-01-07')).toBe(expected);
});

test.each([
  ['2027-03-20T00:30', '2027-03-10', '2027-03-09'],
  ['2027-11-12T23:30', '2027-11-02', '2027-11-01'],
])('across a clock change, the window at %s starts on %s', (localTime, firstDay, dayBefore) => {
  const now = new Date(localTime);
  expect(() => assertInLoggingWindow(firstDay, now)).not.toThrow();
  expect(() => assertInLoggingWindow(dayBefore, now)).toThrow('Only today and the 10 days before');
});

describe('getDefaultEntryTime', () => {
  const now = new Date('2027-03-15T09:41:30-07:00');

  test('is the current instant for today', () => {
    expect(getDefaultEntryTime('2027-03-15', now).takenAt).toBe('2027-03-15T16:41:30.000Z');
  });

  test('is the same clock time for a day before a clock change', () => {
    expect(getDefaultEntryTime('2027-03-13', now).takenAt).toBe('2027-03-13T17:41:00.000Z');
  });
});
