import { HEALTH_NUTRIENT_IDS, type HealthAvailability } from '@/domain/health/access';
import type { ExternalSample, OwnSample } from '@/domain/health/sample';

export type HealthOperation = 'write' | 'delete' | 'query';

export interface HealthGrant {
  writableNutrientIds: readonly string[];
  canRead: boolean;
}

export const FULL_GRANT: HealthGrant = { writableNutrientIds: HEALTH_NUTRIENT_IDS, canRead: true };
export const NO_GRANT: HealthGrant = { writableNutrientIds: [], canRead: false };

export interface MemoryHealthSettings {
  displayName: string;
  availability: HealthAvailability;
  /** Null until the prompt is answered. */
  grant: HealthGrant | null;
  /** Becomes the grant when requestAccess prompts. */
  promptResponse: HealthGrant;
  /** As on HealthKit: readAccess is 'unknown', and a denied query returns no samples. */
  hidesReadAccess: boolean;
  /** These fail with the reason 'unavailable'. */
  failingOperations: readonly HealthOperation[];
  /** A write that includes one of these fails as a whole with the reason 'rejected'. */
  rejectedNutrientIds: readonly string[];
  /** Applies to each write, deletion and query. */
  delayMs: number;
}

export interface StoredSample extends OwnSample {
  id: string;
}

/** Plain JSON data, which the store mutates in place. */
export interface MemoryHealthState {
  settings: MemoryHealthSettings;
  ownSamplesByKey: Record<string, StoredSample>;
  deletedKeys: Record<string, true>;
  externalSamples: ExternalSample[];
  lastSampleNumber: number;
}

export function createMemoryHealthState(
  settings: Partial<MemoryHealthSettings> = {},
): MemoryHealthState {
  return {
    settings: {
      displayName: 'Health Connect',
      availability: 'available',
      grant: null,
      promptResponse: FULL_GRANT,
      hidesReadAccess: false,
      failingOperations: [],
      rejectedNutrientIds: [],
      delayMs: 0,
      ...settings,
    },
    ownSamplesByKey: {},
    deletedKeys: {},
    externalSamples: [],
    lastSampleNumber: 0,
  };
}
