import { normalizeNumericText } from '../digits';
import type { LabelUnit, Nutrient } from '../nutrients';
import { acceptValue, rejectValue, type Validated } from '../validation';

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

/** Removes fieldUnit from the end of input. Another known unit is rejected, never converted. */
export function stripUnitSuffix(
  input: string,
  nutrient: Nutrient,
  fieldUnit: LabelUnit,
): Validated<string> {
  const text = normalizeNumericText(input).toLowerCase();
  const suffixIndex = text.search(/[a-z\u03bc]/);
  if (suffixIndex <= 0) return acceptValue(text);

  const [spelling = '', ...qualifiers] = text.slice(suffixIndex).replace(/\./g, '').split(/\s+/);
  const baseUnit = UNITS_BY_SPELLING.get(spelling);
  if (!baseUnit) return acceptValue(text);

  const qualifier = fieldUnit === nutrient.unit ? nutrient.unitQualifier : undefined;
  const qualifiedUnit = qualifier ? `${fieldUnit} ${qualifier}` : fieldUnit;
  const typedUnit = [baseUnit, ...qualifiers].join(' ');
  const isFieldUnit =
    typedUnit === qualifiedUnit.split(' ')[0] || typedUnit === qualifiedUnit.toLowerCase();
  return isFieldUnit
    ? acceptValue(text.slice(0, suffixIndex))
    : rejectValue(`This amount is in ${qualifiedUnit}, not ${typedUnit}`);
}
