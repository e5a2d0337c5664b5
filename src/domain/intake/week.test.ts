import { getNutrient } from '../nutrients';
import { summarizeWeek } from './week';

const SETTINGS = {
  demographics: { birthDate: '1996-03-14', sex: 'female', lifeStage: 'standard' },
  overrides: [],
};

/** The week of 10–16 March 2027 holds a 31st birthday and a clock change, both on the 14th. */
function getSummary(nutrientId, ownAmountsByDay, externalAmountsByDay = {}) {
  const createRecords = (amountsByDay) =>
    Object.entries(amountsByDay).map(([dayKey, amount]) => ({
      nutrientId,
      dayKey,
      amount,
      form: null,
    }));
  const records = {
    entries: createRecords(ownAmountsByDay),
    externalIntakes: createRecords(externalAmountsByDay),
  };
  return summarizeWeek(getNutrient(nutrientId), SETTINGS, records, '2027-03-16');
}

test('totals each of the seven days, oldest first', () => {
  const { days } = getSummary('iron', { '2027-03-10': 1, '2027-03-16': 2 }, { '2027-03-16': 3 });
  expect(days.map(({ progress }) => progress.total)).toEqual([1, 0, 0, 0, 0, 0, 5]);
});

test('ignores records outside the week', () => {
  const summary = getSummary('iron', { '2027-03-09': 18 }, { '2027-03-17': 18 });
  expect(summary).toMatchObject({ dailyAverage: 0, hitDayCount: 0, unloggedDayCount: 7 });
});

test('compares each day with the target of that day', () => {
  const { days } = getSummary('magnesium', { '2027-03-13': 315, '2027-03-14': 315 });
  expect(days.filter(({ progress }) => progress.isHit)).toMatchObject([{ dayKey: '2027-03-13' }]);
});

test('counts a low day as logged but not hit', () => {
  const summary = getSummary('iron', { '2027-03-10': 0.001, '2027-03-11': 18 });
  expect(summary).toMatchObject({ hitDayCount: 1, unloggedDayCount: 5 });
});

test.each([
  [1250, 178.6],
  [105, 15],
  [25, 3.57],
  [2, 0.286],
])('a weekly dose of %d averages %d a day', (amount, expected) => {
  expect(getSummary('vitamin-d', { '2027-03-12': amount }).dailyAverage).toBe(expected);
});
