import type { LocaleSettings } from '../locale';
import type { LabelUnit, Nutrient, NutrientForm } from '../nutrients';
import { getValidationMessage, validateWithSchema } from '../validation';
import { MAX_AMOUNT } from './amount';
import { amountSchema } from './amount-schema';
import { createDose, type Dose, type TypedAmount } from './dose';
import { formatAmount, formatEditableNumber } from './number-format';
import { parseNumber, type ParsedNumber } from './number-parsing';
import { stripUnitSuffix } from './unit-suffix';

/** The state of an amount field. */
export interface DoseDraft {
  text: string;
  unit: LabelUnit;
  form: NutrientForm | null;
}

export type ParsedDose =
  Exclude<ParsedNumber, { status: 'valid' }> | { status: 'valid'; dose: Dose };

export function createEmptyDoseDraft(nutrient: Nutrient): DoseDraft {
  return { text: '', unit: nutrient.unit, form: null };
}

export function createDoseDraft(typed: TypedAmount, locale: LocaleSettings): DoseDraft {
  return {
    text: formatEditableNumber(typed.typedAmount, locale),
    unit: typed.typedUnit,
    form: typed.form,
  };
}

/** Resets the unit and form. Keeps the text only if its unit stays, so 11 mg never becomes 11 mcg. */
export function changeDraftNutrient(draft: DoseDraft, nutrient: Nutrient): DoseDraft {
  const text = draft.unit === nutrient.unit ? draft.text : '';
  return { ...createEmptyDoseDraft(nutrient), text };
}

export function areDoseDraftsEqual(first: DoseDraft, second: DoseDraft): boolean {
  return first.text === second.text && first.unit === second.unit && first.form === second.form;
}

function findRangeError(nutrient: Nutrient, dose: Dose, locale: LocaleSettings): string | null {
  if (dose.amount > MAX_AMOUNT) {
    return `Enter ${formatAmount(MAX_AMOUNT, nutrient.unit, locale)} or less`;
  }
  if (dose.typedAmount > 0 && dose.amount === 0) {
    return `That is too small: it rounds to 0 ${nutrient.unit}`;
  }
  return getValidationMessage(validateWithSchema(amountSchema, dose.amount));
}

export function parseDoseDraft(
  nutrient: Nutrient,
  draft: DoseDraft,
  locale: LocaleSettings,
): ParsedDose {
  const numberText = stripUnitSuffix(draft.text, nutrient, draft.unit);
  if (!numberText.isValid) return { status: 'invalid', message: numberText.message };

  const parsed = parseNumber(numberText.value, locale);
  if (parsed.status !== 'valid') return parsed;

  const dose = createDose(nutrient, parsed.value, draft.unit, draft.form);
  const message = findRangeError(nutrient, dose, locale);
  return message ? { status: 'invalid', message } : { status: 'valid', dose };
}
