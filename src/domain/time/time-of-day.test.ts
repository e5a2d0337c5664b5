import { createInstant } from './time-of-day';

test.each([
  ['an ordinary time', 'Asia/Kathmandu', '2027-01-07', '08:00', '2027-01-07T08:00+05:45'],
  ['a skipped time', 'America/Los_Angeles', '2027-03-14', '02:30', '2027-03-14T03:30-07:00'],
  ['a repeated time', 'America/Los_Angeles', '2027-11-07', '01:30', '2027-11-07T01:30-07:00'],
  ['a skipped midnight', 'America/Santiago', '2024-09-08', '00:00', '2024-09-08T01:00-03:00'],
])('createInstant resolves %s in %s', (_, timeZone, dayKey, time, expected) => {
  setTimeZone(timeZone);
  expect(createInstant(dayKey, time)).toEqual(new Date(expected));
});
