import type { ZodType } from 'zod';

import { UserError } from './user-error';

/** A validated value, or a user-facing message that names the cause of the rejection. */
export type Validated<T> = { isValid: true; value: T } | { isValid: false; message: string };

export function acceptValue<T>(value: T): Validated<T> {
  return { isValid: true, value };
}

export function rejectValue(message: string): Validated<never> {
  return { isValid: false, message };
}

export function validateWithSchema<T>(schema: ZodType<T>, input: unknown): Validated<T> {
  const result = schema.safeParse(input);
  if (result.success) return acceptValue(result.data);
  return rejectValue(result.error.issues[0]?.message ?? result.error.message);
}

export function getValidationMessage(result: Validated<unknown>): string | null {
  return result.isValid ? null : result.message;
}

export function requireValid<T>(result: Validated<T>): T {
  if (!result.isValid) throw new UserError(result.message);
  return result.value;
}
