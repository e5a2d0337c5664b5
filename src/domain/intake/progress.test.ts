import * as fc from 'fast-check';

import { amountArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createDemographics, createOverride, getTarget } from '../../../test/target-fixtures';
import { createDose } from '../amounts/dose';
import { getNutrient } from '../nutrients';
import { calculateProgress } from './progress';

const WOMAN = createDemographics('female', 30);
const MAN = createDemographics('male', 35);

function createEntry(nutrientId, typedAmount, unit?, form?) {
  return { nutrientId, ...createDose(getNutrient(nutrientId), typedAmount, unit, form) };
}

function getProgress(target, ownAmounts, externalAmounts = []) {
  const nutrientId = target.nutrient.id;
  return calculateProgress(target, {
    entries: ownAmounts.map((amount) => createEntry(nutrientId, amount)),
    externalIntakes: externalAmounts.map((amount) => ({ nutrientId, amount })),
  });
}

describe('total and percent', () => {
  test.each([
    ['vitamin-c', [], 0, 0, false],
    ['vitamin-b6', [0.6, 0.7], 1.3, 100, true],
    ['vitamin-c', [74.7], 74.7, 99, false],
    ['vitamin-c', [74.999], 74.999, 99, false],
    ['vitamin-c', [100], 100, 133, true],
    ['vitamin-d', [8.7], 8.7, 58, false],
  ])('%s %j totals %d, %d percent', (nutrientId, amounts, total, percent, isHit) => {
    const progress = getProgress(getTarget(nutrientId, WOMAN), amounts);
    expect(progress).toMatchObject({ total, percent, isHit });
  });

  test('adds external amounts to own entries', () => {
    const progress = getProgress(getTarget('calcium', WOMAN), [200], [100.1, 199.9]);
    expect(progress).toMatchObject({ total: 500, externalTotal: 300, percent: 50 });
  });

  test('ignores other nutrients', () => {
    const amounts = {
      entries: [createEntry('zinc', 5)],
      externalIntakes: [createEntry('zinc', 5)],
    };
    expect(calculateProgress(getTarget('iron', WOMAN), amounts).total).toBe(0);
  });

  test('does not depend on the order of amounts', () => {
    const target = getTarget('iron', WOMAN);
    const permutationsArbitrary = fc
      .array(amountArbitrary)
      .chain((amounts) =>
        fc.tuple(fc.constant(amounts), fc.shuffledSubarray(amounts, { minLength: amounts.length })),
      );
    const property = fc.property(permutationsArbitrary, ([amounts, shuffled]) => {
      expect(getProgress(target, shuffled, shuffled)).toEqual(
        getProgress(target, amounts, amounts),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reaches 100 percent exactly when the target is hit', () => {
    const thousandthsArbitrary = fc.array(fc.integer({ min: 2, max: 1e7 }), { minLength: 1 });
    const shortfallArbitrary = fc.constantFrom(-1, 0, 1);
    const property = fc.property(thousandthsArbitrary, shortfallArbitrary, (parts, shortfall) => {
      const targetAmount = parts.reduce((sum, part) => sum + part, shortfall) / 1000;
      const overrides = [createOverride('iron', targetAmount, 18)];
      const amounts = parts.map((part) => part / 1000);
      const { isHit, percent } = getProgress(getTarget('iron', WOMAN, { overrides }), amounts);
      expect(isHit).toBe(shortfall <= 0);
      expect(percent >= 100).toBe(isHit);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('upper limit', () => {
  test.each([
    ['vitamin-c', 2000, 'mg', null, 'within'],
    ['vitamin-c', 2000.001, 'mg', null, 'above'],
    ['folate', 1333, 'mcg', null, 'within'],
    ['folate', 1000, 'mcg folic acid', null, 'within'],
    ['folate', 1001, 'mcg folic acid', null, 'above'],
    ['folate', 1, 'mg folic acid', null, 'within'],
    ['vitamin-d', 4000, 'IU', null, 'within'],
    ['vitamin-d', 50_000, 'IU', null, 'above'],
    ['vitamin-a', 10_000, 'IU', null, 'within'],
    ['vitamin-a', 25_000, 'IU', null, 'above'],
    ['vitamin-a', 25_000, 'IU', 'beta-carotene', 'within'],
    ['vitamin-e', 1200, 'IU', null, 'within'],
    ['vitamin-e', 1100, 'IU', 'synthetic', 'within'],
    ['vitamin-e', 1200, 'IU', 'synthetic', 'above'],
    ['vitamin-e', 500, 'mg', 'synthetic', 'within'],
    ['vitamin-e', 500.001, 'mg', 'synthetic', 'above'],
    ['vitamin-b12', 100_000, 'mcg', null, 'within'],
  ])('%s %d %s (form %s) is hit and %s', (nutrientId, amount, unit, form, limitStatus) => {
    const amounts = { entries: [createEntry(nutrientId, amount, unit, form)], externalIntakes: [] };
    const progress = calculateProgress(getTarget(nutrientId, WOMAN), amounts);
    expect(progress).toMatchObject({ isHit: true, limitStatus });
  });

  test.each([
    ['magnesium', [100], [320], 'aboveIfSupplements', 100],
    ['magnesium', [400], [320], 'above', 400],
    ['magnesium', [400], [], 'above', 400],
    ['magnesium', [100], [250], 'within', 100],
    ['niacin', [35], [1], 'aboveIfSupplements', 35],
    ['vitamin-e', [], [1001], 'aboveIfSupplements', 0],
    ['folate', [1000], [700], 'within', 1000],
    ['folate', [1000], [701], 'aboveIfSupplements', 1000],
    ['vitamin-a', [1000], [2001], 'above', 3001],
    ['zinc', [20], [21], 'above', 41],
  ])('%s %j own and %j external is %s', (nutrientId, own, external, limitStatus, limitTotal) => {
    const progress = getProgress(getTarget(nutrientId, MAN), own, external);
    expect(progress).toMatchObject({ limitStatus, limitTotal });
  });

  test('external magnesium counts toward the target although not toward the limit', () => {
    expect(getProgress(getTarget('magnesium', MAN), [100], [320]).isHit).toBe(true);
  });

  test.each([
    ['vitamin-a', 'mcg', 'beta-carotene', 100],
    ['vitamin-e', 'mg', 'synthetic', 500],
  ])('%s counts each form by its own share', (nutrientId, unit, form, limitTotal) => {
    const entries = [createEntry(nutrientId, 100), createEntry(nutrientId, 200, unit, form)];
    const progress = calculateProgress(getTarget(nutrientId, MAN), {
      entries,
      externalIntakes: [],
    });
    expect(progress).toMatchObject({ total: 300, limitTotal });
  });

  test('an override above the limit does not suppress the warning', () => {
    const overrides = [createOverride('vitamin-d', 250, 15)];
    const progress = getProgress(getTarget('vitamin-d', MAN, { overrides }), [125]);
    expect(progress).toMatchObject({ isHit: false, limitStatus: 'above' });
  });
});
