const PREFIX = 'HKQuantityTypeIdentifierDietary';

/** Spelled out rather than derived, so that a mistake in the bundled nutrient data fails a test. */
export const EXPECTED_TYPES = [
  ['vitamin-a', 'mcg', 'vitaminA', 'VitaminA'],
  ['vitamin-c', 'mg', 'vitaminC', 'VitaminC'],
  ['vitamin-d', 'mcg', 'vitaminD', 'VitaminD'],
  ['vitamin-e', 'mg', 'vitaminE', 'VitaminE'],
  ['vitamin-k', 'mcg', 'vitaminK', 'VitaminK'],
  ['thiamin', 'mg', 'thiamin', 'Thiamin'],
  ['riboflavin', 'mg', 'riboflavin', 'Riboflavin'],
  ['niacin', 'mg', 'niacin', 'Niacin'],
  ['pantothenic-acid', 'mg', 'pantothenicAcid', 'PantothenicAcid'],
  ['vitamin-b6', 'mg', 'vitaminB6', 'VitaminB6'],
  ['biotin', 'mcg', 'biotin', 'Biotin'],
  ['folate', 'mcg', 'folate', 'Folate'],
  ['vitamin-b12', 'mcg', 'vitaminB12', 'VitaminB12'],
  ['calcium', 'mg', 'calcium', 'Calcium'],
  ['chloride', 'mg', 'chloride', 'Chloride'],
  ['chromium', 'mcg', 'chromium', 'Chromium'],
  ['copper', 'mcg', 'copper', 'Copper'],
  ['iodine', 'mcg', 'iodine', 'Iodine'],
  ['iron', 'mg', 'iron', 'Iron'],
  ['magnesium', 'mg', 'magnesium', 'Magnesium'],
  ['manganese', 'mg', 'manganese', 'Manganese'],
  ['molybdenum', 'mcg', 'molybdenum', 'Molybdenum'],
  ['phosphorus', 'mg', 'phosphorus', 'Phosphorus'],
  ['potassium', 'mg', 'potassium', 'Potassium'],
  ['selenium', 'mcg', 'selenium', 'Selenium'],
  ['zinc', 'mg', 'zinc', 'Zinc'],
].map(([nutrientId, unit, healthConnectField, suffix]) => ({
  nutrientId,
  unit,
  healthConnectField,
  healthKitType: PREFIX + suffix,
}));

export const GRAMS_PER_UNIT = { g: 1, mg: 1e-3, mcg: 1e-6 };

export function getExpectedType(nutrientId) {
  return EXPECTED_TYPES.find((type) => type.nutrientId === nutrientId);
}
