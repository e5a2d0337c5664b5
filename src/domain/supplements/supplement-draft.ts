import { sumAmounts } from '../amounts/amount';
import {
  createDoseDraft,
  createEmptyDoseDraft,
  parseDoseDraft,
  type DoseDraft,
  type ParsedDose,
} from '../amounts/dose-draft';
import { formatEditableNumber } from '../amounts/number-format';
import { parseNumber } from '../amounts/number-parsing';
import type { LocaleSettings } from '../locale';
import { getNutrient, type Nutrient } from '../nutrients';
import {
  getValidationMessage,
  rejectValue,
  validateWithSchema,
  type Validated,
} from '../validation';
import type { IngredientInput, Supplement, SupplementInput } from './supplement';
import {
  findDuplicateError,
  findLoggedAmountError,
  servingsSchema,
  supplementNameSchema,
} from './supplement-schema';

export interface IngredientDraft {
  /** Identifies the row while rows are added and removed. */
  key: number;
  nutrientId: string;
  dose: DoseDraft;
}

/** The state of the supplement editor. */
export interface SupplementDraft {
  name: string;
  servingsText: string;
  rows: IngredientDraft[];
}

export interface ParsedIngredient {
  row: IngredientDraft;
  parsedDose: ParsedDose;
  /** An error that depends on the other rows or on the servings. */
  error: string | null;
  /** null unless the row is valid. */
  input: IngredientInput | null;
}

export interface ParsedSupplement {
  nameError: string | null;
  servings: Validated<number>;
  ingredients: ParsedIngredient[];
  validIngredients: IngredientInput[];
  /** null unless the whole draft is valid. */
  input: SupplementInput | null;
}

export function createSupplementDraft(
  supplement: Supplement | null,
  locale: LocaleSettings,
): SupplementDraft {
  if (!supplement) return { name: '', servingsText: '1', rows: [] };
  return {
    name: supplement.name,
    servingsText: formatEditableNumber(supplement.servingsPerLog, locale),
    rows: supplement.ingredients.map((ingredient, key) => ({
      key,
      nutrientId: ingredient.nutrientId,
      dose: createDoseDraft(ingredient, locale),
    })),
  };
}

/** Returns the empty dose for a new row of nutrient, or null when rows cannot take another. */
export function findAvailableDose(
  rows: readonly IngredientDraft[],
  nutrient: Nutrient,
): DoseDraft | null {
  const usedForms = rows
    .filter((row) => row.nutrientId === nutrient.id)
    .map((row) => row.dose.form);
  if (usedForms.length === 0) return createEmptyDoseDraft(nutrient);
  const unused =
    nutrient.allowsRowPerForm && nutrient.forms?.find(({ form }) => !usedForms.includes(form));
  return unused ? { ...createEmptyDoseDraft(nutrient), form: unused.form } : null;
}

export function appendRows(
  rows: readonly IngredientDraft[],
  nutrients: readonly Nutrient[],
): IngredientDraft[] {
  const firstKey = Math.max(-1, ...rows.map(({ key }) => key)) + 1;
  const newRows = nutrients.flatMap((nutrient, index) => {
    const dose = findAvailableDose(rows, nutrient);
    return dose ? [{ key: firstKey + index, nutrientId: nutrient.id, dose }] : [];
  });
  return [...rows, ...newRows];
}

/** Returns servings + step, or null when that is not a valid number of servings. */
export function stepServings(servings: Validated<number>, step: number): number | null {
  if (!servings.isValid) return null;
  const nextServings = sumAmounts([servings.value, step]);
  return servingsSchema.safeParse(nextServings).success ? nextServings : null;
}

function parseServings(text: string, locale: LocaleSettings): Validated<number> {
  const parsed = parseNumber(text, locale);
  if (parsed.status === 'empty') return rejectValue('Enter the number of servings');
  if (parsed.status === 'invalid') return rejectValue(parsed.message);
  // The thousands reading of an ambiguous number is always over the maximum.
  return validateWithSchema(
    servingsSchema,
    parsed.status === 'valid' ? parsed.value : parsed.candidates[0],
  );
}

function parseIngredients(
  rows: readonly IngredientDraft[],
  servings: Validated<number>,
  locale: LocaleSettings,
): ParsedIngredient[] {
  const identities = rows.map(({ nutrientId, dose }) => ({ nutrientId, form: dose.form }));
  return rows.map((row, index) => {
    const { nutrientId, dose } = row;
    const parsedDose = parseDoseDraft(getNutrient(nutrientId), dose, locale);
    const duplicateError = findDuplicateError(
      { nutrientId, form: dose.form },
      identities.slice(0, index),
    );
    if (duplicateError || parsedDose.status !== 'valid')
      return { row, parsedDose, error: duplicateError, input: null };

    const { amount, ...typed } = parsedDose.dose;
    const input = { ...typed, nutrientId, amountPerServing: amount };
    const error = servings.isValid ? findLoggedAmountError(input, servings.value) : null;
    return { row, parsedDose, error, input: error ? null : input };
  });
}

export function parseSupplementDraft(
  draft: SupplementDraft,
  locale: LocaleSettings,
): ParsedSupplement {
  const name = validateWithSchema(supplementNameSchema, draft.name);
  const servings = parseServings(draft.servingsText, locale);
  const ingredients = parseIngredients(draft.rows, servings, locale);
  const validIngredients = ingredients.flatMap(({ input }) => input ?? []);
  const areIngredientsValid =
    validIngredients.length > 0 && validIngredients.length === ingredients.length;
  const input =
    name.isValid && servings.isValid && areIngredientsValid
      ? { name: name.value, servingsPerLog: servings.value, ingredients: validIngredients }
      : null;
  return { nameError: getValidationMessage(name), servings, ingredients, validIngredients, input };
}
