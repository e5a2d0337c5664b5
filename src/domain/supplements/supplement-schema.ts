import { z } from 'zod';

import { MAX_AMOUNT, multiplyAmount } from '../amounts/amount';
import { amountSchema, hasValidPrecision, TOO_PRECISE_MESSAGE } from '../amounts/amount-schema';
import { getNutrient } from '../nutrients';
import {
  acceptValue,
  getValidationMessage,
  rejectValue,
  validateWithSchema,
  type Validated,
} from '../validation';
import type { IngredientInput, SupplementInput } from './supplement';

const MAX_NAME_LENGTH = 60;
const MAX_SERVINGS = 100;
export const NO_INGREDIENTS_MESSAGE = 'Add at least one ingredient';

export const supplementNameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Enter a name')
  // Spreading counts code points; String.length would count an emoji or a rare Han character twice.
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer`,
  );

export const servingsSchema = z
  .number()
  .positive('Enter servings above 0')
  .max(MAX_SERVINGS, `Enter ${MAX_SERVINGS} servings or fewer`)
  .refine(hasValidPrecision, TOO_PRECISE_MESSAGE);

type IngredientIdentity = Pick<IngredientInput, 'nutrientId' | 'form'>;

export function findDuplicateError(
  ingredient: IngredientIdentity,
  earlierIngredients: readonly IngredientIdentity[],
): string | null {
  const { name, allowsRowPerForm } = getNutrient(ingredient.nutrientId);
  const duplicates = earlierIngredients.filter(
    ({ nutrientId }) => nutrientId === ingredient.nutrientId,
  );
  if (!allowsRowPerForm) return duplicates.length > 0 ? `${name} is already listed` : null;
  return duplicates.some(({ form }) => form === ingredient.form)
    ? `${name} is already listed in this form`
    : null;
}

export function findLoggedAmountError(
  ingredient: IngredientInput,
  servingsPerLog: number,
): string | null {
  const { unit } = getNutrient(ingredient.nutrientId);
  const loggedAmount = multiplyAmount(ingredient.amountPerServing, servingsPerLog);
  if (loggedAmount === 0) return `With these servings, one log rounds to 0 ${unit}`;
  if (loggedAmount > MAX_AMOUNT)
    return `With these servings, one log is over ${MAX_AMOUNT} ${unit}`;
  return null;
}

/** Returns input with a trimmed name, or the first error. */
export function validateSupplement(input: SupplementInput): Validated<SupplementInput> {
  const name = validateWithSchema(supplementNameSchema, input.name);
  if (!name.isValid) return name;
  const servings = validateWithSchema(servingsSchema, input.servingsPerLog);
  if (!servings.isValid) return servings;
  if (input.ingredients.length === 0) return rejectValue(NO_INGREDIENTS_MESSAGE);

  for (const [index, ingredient] of input.ingredients.entries()) {
    const message =
      getValidationMessage(validateWithSchema(amountSchema, ingredient.amountPerServing)) ??
      findDuplicateError(ingredient, input.ingredients.slice(0, index)) ??
      findLoggedAmountError(ingredient, servings.value);
    if (message) return rejectValue(message);
  }
  return acceptValue({ ...input, name: name.value });
}
