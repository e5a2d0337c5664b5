import {
  createDemographics,
  createOverride,
  getTarget,
  VIEWED_DAY,
} from '../../../test/target-fixtures';
import { getNutrient } from '../nutrients';
import {
  findNextDriChange,
  findUpcomingTransition,
  listLifespanValues,
  listProfileChanges,
} from './target-changes';

function createSettings(
  birthDate,
  { sex = 'female', lifeStage = 'standard', overrides = [] } = {},
) {
  return { demographics: { birthDate, sex, lifeStage }, overrides };
}

function formatChange({ nutrient, previousAmount, nextAmount }) {
  return `${nutrient.id} ${previousAmount} to ${nextAmount}`;
}

describe('listProfileChanges', () => {
  test('lists exactly the DRI values that differ', () => {
    const changes = listProfileChanges(
      createSettings('1997-01-01'),
      createDemographics('female', 51),
      VIEWED_DAY,
    );
    expect(changes.map(formatChange)).toEqual([
      'vitamin-b6 1.3 to 1.5',
      'calcium 1000 to 1200',
      'chloride 2300 to 2000',
      'chromium 25 to 20',
      'iron 18 to 8',
      'magnesium 310 to 320',
    ]);
  });

  test('is empty for an edit within one group', () => {
    const edited = createDemographics('female', 20);
    expect(listProfileChanges(createSettings('1997-01-01'), edited, VIEWED_DAY)).toEqual([]);
  });

  test('includes the override that stays in place of a changed value', () => {
    const settings = createSettings('1997-01-01', { overrides: [createOverride('iron', 20, 18)] });
    const edited = createDemographics('female', 30, 'pregnancy');
    const changes = listProfileChanges(settings, edited, VIEWED_DAY);
    expect(changes.filter(({ override }) => override)).toMatchObject([
      { previousAmount: 18, nextAmount: 27, override: { amount: 20 } },
    ]);
  });
});

describe('findUpcomingTransition', () => {
  test.each([
    ['90 days before', '2026-12-14'],
    ['1 day before', '2027-03-13'],
  ])('finds the change %s a 31st birthday', (_, today) => {
    const transition = findUpcomingTransition(createSettings('1996-03-14'), today);
    expect(transition).toMatchObject({ dayKey: '2027-03-14', ageYears: 31 });
    expect(transition.changes.map(formatChange)).toEqual(['magnesium 310 to 320']);
  });

  test.each([
    ['91 days before', '2026-12-13'],
    ['on', '2027-03-14'],
  ])('returns null %s a 31st birthday', (_, today) => {
    expect(findUpcomingTransition(createSettings('1996-03-14'), today)).toBeNull();
  });

  test('returns null when every changing value has an override', () => {
    const overrides = [createOverride('magnesium', 300, 310)];
    const settings = createSettings('1996-03-14', { overrides });
    expect(findUpcomingTransition(settings, VIEWED_DAY)).toBeNull();
  });

  test('returns null before a 51st birthday while a life stage is set', () => {
    const settings = createSettings('1976-02-01', { lifeStage: 'lactation' });
    expect(findUpcomingTransition(settings, VIEWED_DAY)).toBeNull();
  });

  test('finds the six-month boundary of an infant', () => {
    const transition = findUpcomingTransition(createSettings('2026-08-31'), VIEWED_DAY);
    expect(transition).toMatchObject({ dayKey: '2027-03-01', ageYears: 0.5 });
  });
});

describe('findNextDriChange', () => {
  const settings = createSettings('1996-02-29');

  test.each([
    ['magnesium', '2027-03-01', 310, 320],
    ['iron', '2047-03-01', 18, 8],
    ['vitamin-d', '2067-03-01', 15, 20],
  ])('%s changes on %s from %d to %d', (nutrientId, dayKey, previousAmount, nextAmount) => {
    const transition = findNextDriChange(getNutrient(nutrientId), settings, VIEWED_DAY);
    expect(transition).toMatchObject({ dayKey, changes: [{ previousAmount, nextAmount }] });
  });

  test('returns null for a value that never changes again', () => {
    expect(findNextDriChange(getNutrient('vitamin-c'), settings, VIEWED_DAY)).toBeNull();
  });
});

describe('listLifespanValues', () => {
  test.each([
    ['female', 30, 'standard', [7, 10, 8, 15, 18, 18, 8, 8], 4],
    ['female', 30, 'pregnancy', [7, 10, 8, 15, 27, 18, 8, 8], 4],
    ['male', 0, 'standard', [0.27, 11, 7, 10, 8, 11, 8, 8, 8, 8], 0],
  ])('iron for %s, %d, %s is %j', (sex, ageYears, lifeStage, amounts, currentIndex) => {
    const { nutrient, group } = getTarget('iron', createDemographics(sex, ageYears, lifeStage));
    const values = listLifespanValues(nutrient, group);
    expect(values.map(({ amount }) => amount)).toEqual(amounts);
    expect(values.findIndex(({ isCurrent }) => isCurrent)).toBe(currentIndex);
  });
});
