import type { LocaleSettings } from '../locale';
import type { LabelUnit, Nutrient } from '../nutrients';
import type { Dose, TypedAmount } from './dose';
import { formatAmount } from './number-format';

/** Example: "mcg" for "mcg folic acid". */
export function getBaseUnit(unit: LabelUnit): string {
  return unit.replace(/ .*/, '');
}

/** Adds the nutrient's qualifier to its fixed unit. Example: "mcg DFE". */
export function formatQualifiedUnit(nutrient: Nutrient, unit: LabelUnit): string {
  return unit === nutrient.unit && nutrient.unitQualifier
    ? `${unit} ${nutrient.unitQualifier}`
    : unit;
}

/** Example: "5,000 IU beta-carotene". */
export function formatTypedAmount(typed: TypedAmount, locale: LocaleSettings): string {
  const amountText = formatAmount(typed.typedAmount, typed.typedUnit, locale);
  return typed.form ? `${amountText} ${typed.form}` : amountText;
}

/** Examples: "18 mg", "25 mcg (1,000 IU)". */
export function formatDose(nutrient: Nutrient, dose: Dose, locale: LocaleSettings): string {
  const typedText = formatTypedAmount(dose, locale);
  if (dose.typedUnit === nutrient.unit) return typedText;
  return `${formatAmount(dose.amount, nutrient.unit, locale)} (${typedText})`;
}
