import { DE_DE, EN_US } from '../../../test/locales';
import { getNutrient } from '../nutrients';
import { appendRows, parseSupplementDraft } from './supplement-draft';

function createDraft(servingsText, amountText) {
  const dose = { text: amountText, unit: 'mg', form: null };
  return { name: ' Iron ', servingsText, rows: [{ key: 0, nutrientId: 'iron', dose }] };
}

function appendRepeatedly(nutrientId) {
  const nutrients = [getNutrient(nutrientId)];
  return appendRows(appendRows(appendRows([], nutrients), nutrients), nutrients);
}

test('a valid draft becomes an input with a trimmed name', () => {
  expect(parseSupplementDraft(createDraft('0,5', '65'), DE_DE).input).toMatchObject({
    name: 'Iron',
    servingsPerLog: 0.5,
    ingredients: [{ amountPerServing: 65 }],
  });
});

test.each([
  ['', 'Enter the number of servings'],
  ['0', 'Enter servings above 0'],
  ['101', 'Enter 100 servings or fewer'],
])('the servings "%s" are refused', (servingsText, message) => {
  expect(parseSupplementDraft(createDraft(servingsText, '65'), EN_US).servings).toEqual({
    isValid: false,
    message,
  });
});

test('an amount that rounds to 0 with the servings is an error on its row', () => {
  const { ingredients } = parseSupplementDraft(createDraft('0.4', '0.001'), EN_US);
  expect(ingredients[0].error).toBe('With these servings, one log rounds to 0 mg');
});

test('vitamin A can be added once for each form', () => {
  expect(appendRepeatedly('vitamin-a').map(({ dose }) => dose.form)).toEqual([
    null,
    'beta-carotene',
  ]);
});

test('any other nutrient can be added only once', () => {
  expect(appendRepeatedly('vitamin-e')).toHaveLength(1);
});
