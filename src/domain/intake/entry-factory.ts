import { amountSchema } from '../amounts/amount-schema';
import { createSyncFields, type EntrySource, type EntryTime, type IntakeEntry } from './entry';
import { listLoggedDoses, type NutrientDose, type Supplement } from '../supplements/supplement';
import { requireValid, validateWithSchema } from '../validation';

export interface EntryOptions {
  time: EntryTime;
  source: EntrySource;
  createId(): string;
}

export function createNutrientEntry(
  dose: NutrientDose,
  { time, source, createId }: EntryOptions,
): IntakeEntry {
  return {
    id: createId(),
    nutrientId: dose.nutrientId,
    amount: requireValid(validateWithSchema(amountSchema, dose.amount)),
    typedAmount: dose.typedAmount,
    typedUnit: dose.typedUnit,
    form: dose.form,
    takenAt: time.takenAt,
    dayKey: time.dayKey,
    supplementId: null,
    supplementName: null,
    logGroupId: null,
    source,
    ...createSyncFields(dose.nutrientId, createId()),
  };
}

export function createSupplementEntries(
  supplement: Supplement,
  options: EntryOptions,
): IntakeEntry[] {
  const logGroupId = options.createId();
  return listLoggedDoses(supplement).map((dose) => ({
    ...createNutrientEntry(dose, options),
    supplementId: supplement.id,
    supplementName: supplement.name,
    logGroupId,
  }));
}
