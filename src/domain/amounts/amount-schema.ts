import { z } from 'zod';

import { MAX_AMOUNT, MAX_DECIMAL_COUNT } from './amount';

export const TOO_PRECISE_MESSAGE = `Use at most ${MAX_DECIMAL_COUNT} decimals`;

export function hasValidPrecision(value: number): boolean {
  return Number(value.toFixed(MAX_DECIMAL_COUNT)) === value;
}

/** An amount in a nutrient's fixed unit. */
export const amountSchema = z
  .number()
  .positive('Enter an amount above 0')
  .max(MAX_AMOUNT, `Enter ${MAX_AMOUNT} or less`)
  .refine(hasValidPrecision, TOO_PRECISE_MESSAGE);
