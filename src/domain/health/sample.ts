import { getNutrient, type NutrientUnit } from '../nutrients';

/** Identifies one of this app's samples. */
export interface SampleReference {
  syncKey: string;
  nutrientId: string;
  takenAt: string;
}

export interface OwnSample extends SampleReference {
  syncVersion: number;
  amount: number;
  unit: NutrientUnit;
}

/** Another app's sample. */
export interface ExternalSample {
  nutrientId: string;
  /** In the nutrient's fixed unit, not rounded. */
  amount: number;
  /** The sample's start, in Date.toISOString() format. */
  takenAt: string;
  sourceName: string;
}

export const UNKNOWN_SOURCE_NAME = 'Another app';

export function getHealthTypeId(nutrientId: string): string {
  const { healthTypeId } = getNutrient(nutrientId);
  if (healthTypeId === null) throw new Error(`No healthTypeId for nutrientId=${nutrientId}`);
  return healthTypeId;
}
