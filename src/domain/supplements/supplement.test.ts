import { createDose } from '../amounts/dose';
import { getNutrient } from '../nutrients';
import { calculateLoggedDose } from './supplement';
import { validateSupplement } from './supplement-schema';

function createIngredient(nutrientId, typedAmount, unit?, form?) {
  const { amount, ...typed } = createDose(getNutrient(nutrientId), typedAmount, unit, form);
  return { nutrientId, amountPerServing: amount, ...typed };
}

describe('calculateLoggedDose', () => {
  test.each([
    ['iron', 65, 0.5, 32.5],
    ['zinc', 11, 2, 22],
    ['thiamin', 1.1, 3, 3.3],
    ['thiamin', 1.005, 0.5, 0.503],
  ])('%s %d mg × %d servings logs %d mg', (nutrientId, amount, servings, expected) => {
    const dose = calculateLoggedDose(createIngredient(nutrientId, amount), servings);
    expect(dose.amount).toBe(expected);
  });

  test('keeps the label unit and form', () => {
    const dose = calculateLoggedDose(createIngredient('vitamin-e', 400, 'IU', 'synthetic'), 2);
    expect(dose).toMatchObject({
      amount: 360,
      typedAmount: 800,
      typedUnit: 'IU',
      form: 'synthetic',
    });
  });

  test('uses the fixed unit when the label unit cannot express the result', () => {
    const dose = calculateLoggedDose(createIngredient('copper', 0.125, 'mg'), 0.5);
    expect(dose).toMatchObject({ amount: 62.5, typedAmount: 62.5, typedUnit: 'mcg' });
  });
});

describe('validateSupplement', () => {
  const ZINC = createIngredient('zinc', 11);
  const RETINOL = createIngredient('vitamin-a', 450);
  const BETA_CAROTENE = createIngredient('vitamin-a', 450, 'mcg', 'beta-carotene');
  const NATURAL_E = createIngredient('vitamin-e', 15);
  const SYNTHETIC_E = createIngredient('vitamin-e', 15, 'mg', 'synthetic');

  function validateFields(fields) {
    return validateSupplement({ name: 'Multi', servingsPerLog: 1, ingredients: [ZINC], ...fields });
  }

  test('trims the name', () => {
    expect(validateFields({ name: ' 亜鉛\u3000' }).value.name).toBe('亜鉛');
  });

  test.each([
    ['a 1-character name', { name: 'D' }],
    ['60 characters after trimming', { name: ` ${'a'.repeat(60)} ` }],
    ['60 surrogate pairs', { name: '💊'.repeat(60) }],
    ['60 letters with combining accents', { name: 'e\u0301'.repeat(60) }],
    ['fractional servings', { servingsPerLog: 0.25 }],
    ['100 servings', { servingsPerLog: 100 }],
    ['one vitamin A row per form', { ingredients: [RETINOL, BETA_CAROTENE] }],
  ])('accepts %s', (_, fields) => {
    expect(validateFields(fields).isValid).toBe(true);
  });

  test.each([
    ['Enter a name', { name: '  ' }],
    ['Use 60 characters or fewer', { name: 'a'.repeat(61) }],
    ['Enter servings above 0', { servingsPerLog: 0 }],
    ['Enter 100 servings or fewer', { servingsPerLog: 100.001 }],
    ['Use at most 3 decimals', { servingsPerLog: 0.3333 }],
    ['Add at least one ingredient', { ingredients: [] }],
    ['Enter an amount above 0', { ingredients: [createIngredient('zinc', 0)] }],
    ['Zinc is already listed', { ingredients: [ZINC, RETINOL, ZINC] }],
    ['Vitamin E is already listed', { ingredients: [NATURAL_E, SYNTHETIC_E] }],
    ['Vitamin A is already listed in this form', { ingredients: [RETINOL, RETINOL] }],
    [
      'With these servings, one log rounds to 0 mg',
      { servingsPerLog: 0.4, ingredients: [createIngredient('zinc', 0.001)] },
    ],
    [
      'With these servings, one log is over 100000 mg',
      { servingsPerLog: 2, ingredients: [createIngredient('zinc', 50_000.001)] },
    ],
  ])('rejects with "%s"', (message, fields) => {
    expect(validateFields(fields)).toEqual({ isValid: false, message });
  });
});
