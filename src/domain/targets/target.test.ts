import * as fc from 'fast-check';

import { dayKeyArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createDemographics, createOverride, getTarget } from '../../../test/target-fixtures';
import { addDays } from '../time/days';
import { calculateTargets, findOutdatedDriAmount } from './target';

const BORN_14_MARCH_1996 = { birthDate: '1996-03-14', sex: 'female', lifeStage: 'standard' };

describe('calculateTarget', () => {
  test.each([
    ['female', 30, 'standard', 'vitamin-c', 75],
    ['female', 30, 'standard', 'iron', 18],
    ['female', 30, 'standard', 'magnesium', 310],
    ['female', 30, 'pregnancy', 'iron', 27],
    ['female', 30, 'pregnancy', 'folate', 600],
    ['female', 30, 'pregnancy', 'iodine', 220],
    ['female', 30, 'lactation', 'iodine', 290],
    ['female', 51, 'standard', 'iron', 8],
    ['female', 51, 'pregnancy', 'iron', 27],
    ['male', 70, 'standard', 'calcium', 1000],
    ['male', 71, 'standard', 'calcium', 1200],
    ['male', 70, 'standard', 'vitamin-d', 15],
    ['male', 71, 'standard', 'vitamin-d', 20],
  ])('%s, %d, %s has a %s RDA of %d', (sex, ageYears, lifeStage, nutrientId, amount) => {
    const target = getTarget(nutrientId, createDemographics(sex, ageYears, lifeStage));
    expect(target).toMatchObject({ amount, source: 'rda' });
  });

  test.each([
    ['2027-03-13', 310],
    ['2027-03-14', 320],
  ])('around a 31st birthday, magnesium on %s is %d mg', (dayKey, expected) => {
    expect(getTarget('magnesium', BORN_14_MARCH_1996, { dayKey }).amount).toBe(expected);
  });

  test.each([
    ['2027-07-14', 0.27, 'ai'],
    ['2027-07-15', 11, 'rda'],
  ])('around six months of age, iron on %s is %d mg (%s)', (dayKey, amount, source) => {
    const infant = { birthDate: '2027-01-15', sex: 'male', lifeStage: 'standard' };
    expect(getTarget('iron', infant, { dayKey })).toMatchObject({ amount, source });
  });

  test('any profile on any day has exactly 27 positive targets', () => {
    const demographicsArbitrary = fc.record({
      birthDate: dayKeyArbitrary,
      sex: fc.constantFrom('female', 'male'),
      lifeStage: fc.constantFrom('standard', 'pregnancy', 'lactation'),
    });
    const ageDaysArbitrary = fc.oneof(fc.integer({ min: -400, max: 400 }), fc.nat(45_000));
    const property = fc.property(
      demographicsArbitrary,
      ageDaysArbitrary,
      (demographics, ageDays) => {
        const dayKey = addDays(demographics.birthDate, ageDays);
        const targets = calculateTargets({ demographics, overrides: [] }, dayKey);
        expect(targets.map(({ amount }) => amount > 0)).toEqual(Array(27).fill(true));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('an override', () => {
  const overrides = [createOverride('vitamin-d', 50, 15)];

  test('replaces the target and keeps the DRI value beside it', () => {
    expect(getTarget('vitamin-d', BORN_14_MARCH_1996, { overrides })).toMatchObject({
      amount: 50,
      source: 'override',
      recommendation: { amount: 15, basis: 'rda' },
    });
  });

  test('applies to a day before it was saved', () => {
    const target = getTarget('vitamin-d', BORN_14_MARCH_1996, { overrides, dayKey: '2020-01-01' });
    expect(target.amount).toBe(50);
  });

  test('does not affect another nutrient', () => {
    expect(getTarget('vitamin-c', BORN_14_MARCH_1996, { overrides }).amount).toBe(75);
  });
});

describe('findOutdatedDriAmount', () => {
  test('returns null without an override', () => {
    expect(findOutdatedDriAmount(getTarget('iron', BORN_14_MARCH_1996))).toBeNull();
  });

  test.each([
    ['2027-03-13', null],
    ['2027-03-14', 310],
  ])('for an override saved before a birthday, on %s returns %s', (dayKey, expected) => {
    const overrides = [createOverride('magnesium', 300, 310)];
    const target = getTarget('magnesium', BORN_14_MARCH_1996, { overrides, dayKey });
    expect(findOutdatedDriAmount(target)).toBe(expected);
  });

  test('ignores a birthday that preceded the override when an earlier day is viewed', () => {
    const overrides = [createOverride('magnesium', 300, 320, '2027-03-15T20:00:00.000Z')];
    const target = getTarget('magnesium', BORN_14_MARCH_1996, { overrides, dayKey: '2027-03-13' });
    expect(findOutdatedDriAmount(target)).toBeNull();
  });

  test('returns the earlier value after a pregnancy is set on the same day', () => {
    const pregnant = createDemographics('female', 30, 'pregnancy');
    const target = getTarget('iron', pregnant, { overrides: [createOverride('iron', 20, 18)] });
    expect(findOutdatedDriAmount(target)).toBe(18);
  });
});
