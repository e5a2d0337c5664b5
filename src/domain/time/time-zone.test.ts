import { fromWallClock, toWallClock, trackTimeZone } from './time-zone';

describe('after a flight from Singapore to Los Angeles, with Date keeping the launch offset', () => {
  beforeEach(() => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-480);
    trackTimeZone('Asia/Singapore');
    setTimeZone('America/Los_Angeles');
    trackTimeZone('America/Los_Angeles');
  });

  test.each([
    ['2027-01-08T07:30:45.123Z', '2027-01-07T23:30'],
    ['2027-01-08T08:00:00.000Z', '2027-01-08T00:00'],
    ['2027-07-01T19:00:00.000Z', '2027-07-01T12:00'],
  ])('%s is %s', (timestamp, expected) => {
    expect(toWallClock(new Date(timestamp))).toBe(expected);
  });

  test.each([
    ['an ordinary time', '2027-01-07T08:00', '2027-01-07T08:00-08:00'],
    ['a skipped time', '2027-03-14T02:30', '2027-03-14T03:30-07:00'],
    ['a time after a clock change', '2027-03-14T08:00', '2027-03-14T08:00-07:00'],
    ['a repeated time', '2027-11-07T01:30', '2027-11-07T01:30-07:00'],
  ])('%s resolves in the new zone', (_, wallClock, expected) => {
    expect(fromWallClock(wallClock)).toEqual(new Date(expected));
  });
});
