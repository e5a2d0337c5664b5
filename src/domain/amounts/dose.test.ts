import { EN_US } from '../../../test/locales';
import { getNutrient } from '../nutrients';
import { createDose, detectUnitSlip } from './dose';
import { formatDose } from './dose-format';

test.each([
  ['vitamin-d', 50_000, 'IU', null, 1250],
  ['vitamin-d', 10_000, 'IU', null, 250],
  ['vitamin-d', 0.1, 'IU', null, 0.003],
  ['vitamin-a', 5000, 'IU', null, 1500],
  ['vitamin-a', 25_000, 'IU', 'beta-carotene', 7500],
  ['vitamin-a', 900, 'mcg', 'beta-carotene', 900],
  ['vitamin-e', 400, 'IU', null, 268],
  ['vitamin-e', 400, 'IU', 'synthetic', 180],
  ['vitamin-e', 180, 'mg', 'synthetic', 180],
  ['folate', 400, 'mcg folic acid', null, 680],
  ['folate', 0.4, 'mg folic acid', null, 680],
  ['copper', 0.9, 'mg', null, 900],
])('%s %d %s (form %s) converts to %d', (nutrientId, typedAmount, typedUnit, form, amount) => {
  const dose = createDose(getNutrient(nutrientId), typedAmount, typedUnit, form);
  expect(dose).toEqual({ amount, typedAmount, typedUnit, form });
});

test('createDose throws for a unit that the nutrient does not offer', () => {
  expect(() => createDose(getNutrient('iron'), 5, 'IU')).toThrow('nutrientId=iron, unit=IU');
});

test.each([
  ['vitamin-d', 125, 'mcg', null],
  ['vitamin-d', 399.999, 'mcg', null],
  ['vitamin-d', 400, 'mcg', 'IU'],
  ['vitamin-d', 500, 'mcg', null],
  ['vitamin-d', 625, 'mcg', null],
  ['vitamin-d', 1250, 'mcg', null],
  ['vitamin-d', 5000, 'mcg', 'IU'],
  ['vitamin-d', 40_000, 'IU', null],
  ['vitamin-a', 3000, 'mcg', null],
  ['vitamin-a', 3000.001, 'mcg', 'IU'],
  ['vitamin-a', 7500, 'mcg', null],
  ['vitamin-a', 10_000, 'mcg', 'IU'],
  ['copper', 2, 'mcg', 'mg'],
  ['copper', 9.999, 'mcg', 'mg'],
  ['copper', 10, 'mcg', null],
  ['copper', 0.005, 'mg', null],
  ['vitamin-c', 5000, 'mg', null],
])('detectUnitSlip for %s %d %s is %s', (nutrientId, typedAmount, unit, expected) => {
  const nutrient = getNutrient(nutrientId);
  expect(detectUnitSlip(nutrient, createDose(nutrient, typedAmount, unit))).toBe(expected);
});

test.each([
  ['iron', 18, 'mg', null, '18\u00a0mg'],
  ['vitamin-d', 1000, 'IU', null, '25\u00a0mcg (1,000\u00a0IU)'],
  ['vitamin-e', 15, 'mg', 'synthetic', '15\u00a0mg synthetic'],
  ['vitamin-a', 25_000, 'IU', 'beta-carotene', '7,500\u00a0mcg (25,000\u00a0IU beta-carotene)'],
])('formatDose writes %s %d %s (form %s) as "%s"', (nutrientId, amount, unit, form, expected) => {
  const nutrient = getNutrient(nutrientId);
  expect(formatDose(nutrient, createDose(nutrient, amount, unit, form), EN_US)).toBe(expected);
});
