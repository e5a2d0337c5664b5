import { normalizeNumericText } from '../digits';
import type { LabelUnit, Nutrient } from '../nutrients';
import { acceptValue, rejectValue, type Validated } from '../validation';
import { formatQualifiedUnit, getBaseUnit } from './dose-format';

const UNITS_BY_SPELLING = new Map([
  ['g', 'g'],
  ['mg', 'mg'],
  ['mcg', 'mcg'],
  ['ug', 'mcg'],
  ['\u03bcg', 'mcg'],
  ['iu', 'IU'],
  ['ie', 'IU'],
  ['ui', 'IU'],
]);
const UNIT_QUALIFIERS = ['RAE', 'NE', 'DFE', 'folic acid'];

/** Returns the standard spelling of a lowercase suffix, or null if it is not a known unit. */
function parseUnit(suffix: string): string | null {
  const [spelling = '', ...qualifierWords] = suffix.replace(/\./g, '').split(/\s+/);
  const baseUnit = UNITS_BY_SPELLING.get(spelling);
  if (!baseUnit) return null;
  if (qualifierWords.length === 0) return baseUnit;
  const qualifier = UNIT_QUALIFIERS.find((item) => item.toLowerCase() === qualifierWords.join(' '));
  return qualifier ? `${baseUnit} ${qualifier}` : null;
}

/** Removes fieldUnit from the end of input. Another known unit is rejected, never converted. */
export function stripUnitSuffix(
  input: string,
  nutrient: Nutrient,
  fieldUnit: LabelUnit,
): Validated<string> {
  const text = normalizeNumericText(input).toLowerCase();
  const suffixIndex = text.search(/[a-z\u03bc]/);
  if (suffixIndex <= 0) return acceptValue(text);

  const typedUnit = parseUnit(text.slice(suffixIndex));
  if (!typedUnit) return acceptValue(text);

  const qualifiedUnit = formatQualifiedUnit(nutrient, fieldUnit);
  const isFieldUnit = typedUnit === getBaseUnit(fieldUnit) || typedUnit === qualifiedUnit;
  return isFieldUnit
    ? acceptValue(text.slice(0, suffixIndex))
    : rejectValue(`This amount is in ${qualifiedUnit}, not ${typedUnit}`);
}
