import { EN_US } from '../../../test/locales';
import { createDemographics, getTarget } from '../../../test/target-fixtures';
import { createDose } from '../amounts/dose';
import { formatDose } from '../amounts/dose-format';
import { NUTRIENTS } from '../nutrients';
import { getLimitScope, isDoseAboveLimit } from './upper-limit';

test.each([
  ['vitamin-c', 30, '2,000\u00a0mg'],
  ['folate', 30, '1,700\u00a0mcg (1,000\u00a0mcg folic acid)'],
  ['folate', 2, '510\u00a0mcg (300\u00a0mcg folic acid)'],
])('the %s limit at age %d is %s', (nutrientId, ageYears, expected) => {
  const { nutrient, limit } = getTarget(nutrientId, createDemographics('female', ageYears));
  expect(formatDose(nutrient, limit, EN_US)).toBe(expected);
});

test('four limits exclude food', () => {
  const nutrients = NUTRIENTS.filter((nutrient) => !getLimitScope(nutrient).includesFood);
  expect(nutrients.map(({ id }) => id)).toEqual(['vitamin-e', 'niacin', 'folate', 'magnesium']);
});

test.each([
  ['vitamin-d', 4000, 'IU', null, false],
  ['vitamin-d', 10_000, 'IU', null, true],
  ['vitamin-a', 25_000, 'IU', null, true],
  ['vitamin-a', 25_000, 'IU', 'beta-carotene', false],
  ['vitamin-b12', 100_000, 'mcg', null, false],
])('isDoseAboveLimit for %s %d %s (form %s) is %s', (nutrientId, amount, unit, form, expected) => {
  const { nutrient, limit } = getTarget(nutrientId, createDemographics('female', 30));
  const dose = createDose(nutrient, amount, unit, form);
  expect(isDoseAboveLimit(nutrient, dose, limit)).toBe(expected);
});
