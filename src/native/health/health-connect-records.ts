import {
  MealType,
  RecordingMethod,
  type NutritionRecord,
  type RecordResult,
} from 'react-native-health-connect';

import { getConversion } from '@/domain/amounts/dose';
import {
  getHealthTypeId,
  UNKNOWN_SOURCE_NAME,
  type ExternalSample,
  type OwnSample,
} from '@/domain/health/sample';
import { addMilliseconds } from '@/domain/health/time-range';
import { getNutrient } from '@/domain/nutrients';

export type NutritionResult = RecordResult<'Nutrition'>;
type MassResult = NutritionResult['iron'];

// The library reads any other unit string, including 'mg', as grams.
const MASS_UNITS = { mg: 'milligrams', mcg: 'micrograms' } as const;

// Health Connect identifies a source only by its package name.
const SOURCE_NAMES_BY_PACKAGE: Record<string, string> = {
  'com.cronometer.android.gold': 'Cronometer',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.fitnow.loseit': 'Lose It!',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.myfitnesspal.android': 'MyFitnessPal',
  'com.sbs.diet': 'MacroFactor',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.yazio.android': 'YAZIO',
};

export function toNutritionRecord(sample: OwnSample): NutritionRecord {
  return {
    recordType: 'Nutrition',
    startTime: sample.takenAt,
    // endTime must be after startTime.
    endTime: addMilliseconds(sample.takenAt, 1),
    mealType: MealType.UNKNOWN,
    [getHealthTypeId(sample.nutrientId)]: { value: sample.amount, unit: MASS_UNITS[sample.unit] },
    metadata: {
      clientRecordId: sample.syncKey,
      clientRecordVersion: sample.syncVersion,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  };
}

/** Returns the amount in the nutrient's fixed unit. The library reports an absent field as 0. */
function getAmount(record: NutritionResult, nutrientId: string): number {
  const nutrient = getNutrient(nutrientId);
  const mass = record[getHealthTypeId(nutrientId) as keyof NutritionResult] as MassResult;
  const amount = (nutrient.unit === 'mg' ? mass?.inMilligrams : mass?.inMicrograms) ?? 0;
  if (nutrientId !== 'folate' || amount > 0) return amount;
  // A folate value can already include the folic acid, so folicAcid counts only without one.
  const { factor } = getConversion(nutrient, 'mcg folic acid', null);
  return (record.folicAcid?.inMicrograms ?? 0) * factor;
}

export function toExternalSamples(
  record: NutritionResult,
  nutrientIds: readonly string[],
): ExternalSample[] {
  // Instant.toString() omits a zero fraction, which would break comparisons of timestamps as text.
  const takenAt = new Date(record.startTime).toISOString();
  const packageName = record.metadata?.dataOrigin ?? '';
  const sourceName = SOURCE_NAMES_BY_PACKAGE[packageName] ?? UNKNOWN_SOURCE_NAME;
  return nutrientIds
    .map((nutrientId) => ({
      nutrientId,
      amount: getAmount(record, nutrientId),
      takenAt,
      sourceName,
    }))
    .filter(({ amount }) => amount > 0);
}
