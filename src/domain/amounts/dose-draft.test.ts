import * as fc from 'fast-check';

import { amountArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { EN_US, NUMBER_FORMAT_LOCALES } from '../../../test/locales';
import { getNutrient } from '../nutrients';
import { changeDraftNutrient, createDoseDraft, parseDoseDraft } from './dose-draft';
import { formatAmount, formatEditableNumber } from './number-format';

function parseText(nutrientId, unit, text, locale = EN_US) {
  return parseDoseDraft(getNutrient(nutrientId), { text, unit, form: null }, locale);
}

test.each([
  ['iron', 'mg', '18MG', 18],
  ['iron', 'mg', '0.001', 0.001],
  ['iron', 'mg', '100,000', 100_000],
  ['vitamin-d', 'mcg', '25 µg', 25],
  ['vitamin-d', 'mcg', '25ug', 25],
  ['vitamin-d', 'mcg', '２５㎍', 25],
  ['vitamin-d', 'IU', '5,000 IU', 125],
  ['vitamin-d', 'IU', '1000 I.E.', 25],
  ['vitamin-d', 'IU', '200 000 UI', 5000],
  ['vitamin-a', 'mcg', '900 mcg RAE', 900],
  ['folate', 'mcg', '680 mcg dfe', 680],
  ['folate', 'mcg folic acid', '400 mcg', 680],
  ['folate', 'mg folic acid', '0.4 mg Folic Acid', 680],
])('the %s field in %s reads %j as %d', (nutrientId, unit, text, amount) => {
  expect(parseText(nutrientId, unit, text)).toMatchObject({ status: 'valid', dose: { amount } });
});

test.each([
  ['iron', 'mg', '0', 'Enter an amount above 0'],
  ['iron', 'mg', '-5', 'Enter an amount above 0'],
  ['iron', 'mg', '\u22125.000 mg', 'Enter an amount above 0'],
  ['iron', 'mg', '1.5x', 'Use only digits and a decimal mark'],
  ['iron', 'mg', '1e3', 'Use only digits and a decimal mark'],
  ['iron', 'mg', '100 mg x2', 'Use only digits and a decimal mark'],
  ['iron', 'mg', '100 mg daily', 'Use only digits and a decimal mark'],
  ['iron', 'mg', '100001', 'Enter 100,000\u00a0mg or less'],
  ['iron', 'mg', '0.0001', 'Use at most 3 decimals'],
  ['iron', 'mg', '1 g', 'This amount is in mg, not g'],
  ['vitamin-d', 'mcg', '5000 IU', 'This amount is in mcg, not IU'],
  ['vitamin-d', 'IU', '0.01', 'That is too small: it rounds to 0 mcg'],
  ['copper', 'mg', '100.001', 'Enter 100,000\u00a0mcg or less'],
  ['folate', 'mcg', '400 mcg folic acid', 'This amount is in mcg DFE, not mcg folic acid'],
  ['folate', 'mcg folic acid', '680 mcg DFE', 'This amount is in mcg folic acid, not mcg DFE'],
])('the %s field in %s rejects %j with "%s"', (nutrientId, unit, text, message) => {
  expect(parseText(nutrientId, unit, text)).toEqual({ status: 'invalid', message });
});

test('a dose reopens as it was typed', () => {
  const draft = { text: '400', unit: 'IU', form: 'synthetic' };
  const { dose } = parseDoseDraft(getNutrient('vitamin-e'), draft, EN_US);
  expect(createDoseDraft(dose, EN_US)).toEqual(draft);
});

describe.each(NUMBER_FORMAT_LOCALES)('in $languageTag', (locale) => {
  test('accepts spaces and the field unit around the number', () => {
    expect(parseText('iron', 'mg', ' 100 mg ', locale).dose.amount).toBe(100);
  });

  test('a formatted amount parses back to itself', () => {
    const roundAmountArbitrary = fc.integer({ min: 1, max: 2000 }).map((count) => count * 50);
    const property = fc.property(fc.oneof(amountArbitrary, roundAmountArbitrary), (amount) => {
      for (const text of [
        formatAmount(amount, 'mg', locale),
        formatEditableNumber(amount, locale),
      ]) {
        expect(parseText('iron', 'mg', text, locale)).toMatchObject({ dose: { amount } });
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['mcg', '2500'],
  ['mg', ''],
  ['IU', ''],
])('changing 2500 %s to a nutrient in mcg leaves the text %j', (unit, expectedText) => {
  const draft = changeDraftNutrient({ text: '2500', unit, form: null }, getNutrient('vitamin-k'));
  expect(draft).toEqual({ text: expectedText, unit: 'mcg', form: null });
});
