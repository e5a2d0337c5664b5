import { findConversion, listLabelUnits } from './amounts/dose';
import { getInlineName, getNutrient, NUTRIENTS } from './nutrients';

function listIds(predicate) {
  return NUTRIENTS.filter(predicate).map(({ id }) => id);
}

test('lists 13 vitamins, then 14 minerals', () => {
  expect(NUTRIENTS.map(({ kind }) => kind)).toEqual([
    ...Array(13).fill('vitamin'),
    ...Array(14).fill('mineral'),
  ]);
});

test('lists nutrients in sortOrder', () => {
  expect(listIds(({ sortOrder }, index) => sortOrder !== index + 1)).toEqual([]);
});

test('measures 11 nutrients in mcg', () => {
  expect(listIds(({ unit }) => unit === 'mcg')).toEqual([
    'vitamin-a',
    'vitamin-d',
    'vitamin-k',
    'biotin',
    'folate',
    'vitamin-b12',
    'chromium',
    'copper',
    'iodine',
    'molybdenum',
    'selenium',
  ]);
});

test('only fluoride has no health type', () => {
  expect(listIds(({ healthTypeId }) => healthTypeId === null)).toEqual(['fluoride']);
});

test('only five nutrients offer a label unit', () => {
  expect(listIds((nutrient) => listLabelUnits(nutrient).length > 1)).toEqual([
    'vitamin-a',
    'vitamin-d',
    'vitamin-e',
    'folate',
    'copper',
  ]);
});

test('every selectable pair of unit and form has a conversion', () => {
  const conversions = NUTRIENTS.flatMap((nutrient) =>
    (nutrient.forms ?? [{ form: null }]).flatMap(({ form }) =>
      listLabelUnits(nutrient).map((unit) => findConversion(nutrient, unit, form)),
    ),
  );
  expect(conversions).not.toContain(undefined);
});

test('getNutrient throws for an unknown id', () => {
  expect(() => getNutrient('sodium')).toThrow('Unknown nutrientId: sodium');
});

test.each([
  ['vitamin-b12', 'vitamin B12'],
  ['iron', 'iron'],
])('the inline name of %s is "%s"', (nutrientId, expected) => {
  expect(getInlineName(getNutrient(nutrientId))).toBe(expected);
});
