import { z } from 'zod';

import { multiplyAmount } from '../amounts/amount';
import { amountSchema, hasValidPrecision } from '../amounts/amount-schema';
import { findConversion, type Dose } from '../amounts/dose';
import { findNutrient, NUTRIENTS } from '../nutrients';
import { getReminderDose } from '../reminders/reminder';
import {
  servingsSchema,
  supplementNameSchema,
  validateSupplement,
} from '../supplements/supplement-schema';
import { isValidDayKey } from '../time/days';
import type { BackupReminder } from './backup';

// Offsets run from UTC−12 to UTC+14, so an instant of a local day is within 26 hours of its UTC noon.
const MAX_DISTANCE_FROM_NOON_MS = 26 * 60 * 60 * 1000;

const idSchema = z.string().min(1).max(100);
const nutrientIdSchema = z.enum(NUTRIENTS.map(({ id }) => id));
const dayKeySchema = z.iso.date();
const typedAmountSchema = z.number().positive().refine(hasValidPrecision);
const typedUnitSchema = z.enum(['mg', 'mcg', 'IU', 'mcg folic acid', 'mg folic acid']);
const formSchema = z.enum(['beta-carotene', 'synthetic']).nullable();

/** Normalised, because storage compares timestamps as text. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

const typedAmountShape = {
  nutrientId: nutrientIdSchema,
  typedAmount: typedAmountSchema,
  typedUnit: typedUnitSchema,
  form: formSchema,
};

function isDoseConsistent(
  nutrientId: string,
  { amount, typedAmount, typedUnit, form }: Dose,
): boolean {
  const nutrient = findNutrient(nutrientId);
  const conversion = nutrient && findConversion(nutrient, typedUnit, form);
  return conversion !== undefined && multiplyAmount(typedAmount, conversion.factor) === amount;
}

function isReminderDoseConsistent(reminder: BackupReminder): boolean {
  const dose = getReminderDose(reminder);
  if (dose) return isDoseConsistent(reminder.targetId, dose);
  return reminder.amount === null && reminder.typedAmount === null && reminder.typedUnit === null;
}

/** The lists are checked item by item, so that the first bad record stops the check. */
export const envelopeSchema = z.object({
  exportedAt: timestampSchema,
  profile: z
    .object({
      id: idSchema,
      birthDate: dayKeySchema,
      sex: z.enum(['female', 'male']),
      lifeStage: z.enum(['standard', 'pregnancy', 'lactation']),
      theme: z.enum(['system', 'light', 'dark']),
      createdAt: timestampSchema,
    })
    .refine(({ sex, lifeStage }) => sex === 'female' || lifeStage === 'standard', {
      path: ['lifeStage'],
    }),
  overrides: z.array(z.unknown()),
  supplements: z.array(z.unknown()),
  reminders: z.array(z.unknown()),
  entries: z.array(z.unknown()),
});

export const overrideSchema = z
  .object({
    ...typedAmountShape,
    amount: amountSchema,
    driAmount: amountSchema,
    updatedAt: timestampSchema,
  })
  .refine((override) => isDoseConsistent(override.nutrientId, override), { path: ['amount'] });

const ingredientSchema = z
  .object({
    ...typedAmountShape,
    id: idSchema,
    supplementId: idSchema,
    amountPerServing: amountSchema,
  })
  .refine((item) => isDoseConsistent(item.nutrientId, { ...item, amount: item.amountPerServing }), {
    path: ['amountPerServing'],
  });

export const supplementSchema = z
  .object({
    id: idSchema,
    name: supplementNameSchema,
    servingsPerLog: servingsSchema,
    ingredients: z.array(ingredientSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    (supplement) =>
      validateSupplement(supplement).isValid &&
      supplement.ingredients.every(({ supplementId }) => supplementId === supplement.id),
    { path: ['ingredients'] },
  );

export const reminderSchema = z
  .object({
    id: idSchema,
    targetType: z.enum(['nutrient', 'supplement']),
    targetId: idSchema,
    amount: amountSchema.nullable(),
    typedAmount: typedAmountSchema.nullable(),
    typedUnit: typedUnitSchema.nullable(),
    form: formSchema,
    kind: z.enum(['daily', 'weekly', 'once']),
    weekdays: z.array(z.int().min(1).max(7)),
    time: z.iso.time({ precision: z.TimePrecision.Minute }),
    date: dayKeySchema.refine(isValidDayKey).nullable(),
    enabled: z.boolean(),
  })
  .refine(({ targetType, targetId }) => targetType === 'supplement' || findNutrient(targetId), {
    path: ['targetId'],
  })
  .refine(isReminderDoseConsistent, { path: ['amount'] })
  .refine(({ kind, weekdays }) => kind !== 'weekly' || weekdays.length > 0, { path: ['weekdays'] })
  .refine(({ kind, date }) => kind !== 'once' || date !== null, { path: ['date'] });

export const entrySchema = z
  .object({
    id: idSchema,
    amount: amountSchema,
    ...typedAmountShape,
    takenAt: timestampSchema,
    dayKey: dayKeySchema,
    supplementId: idSchema.nullable(),
    supplementName: supplementNameSchema.nullable(),
    logGroupId: idSchema.nullable(),
    source: z.enum(['manual', 'supplement', 'notification']),
  })
  .refine((entry) => isDoseConsistent(entry.nutrientId, entry), { path: ['amount'] })
  .refine(
    ({ dayKey, takenAt }) =>
      Math.abs(Date.parse(takenAt) - Date.parse(`${dayKey}T12:00:00Z`)) <=
      MAX_DISTANCE_FROM_NOON_MS,
    { path: ['dayKey'] },
  );
