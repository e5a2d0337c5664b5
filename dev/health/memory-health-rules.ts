import { createNoAccess, HEALTH_NUTRIENT_IDS, type HealthAccess } from '@/domain/health/access';
import type { OwnSample } from '@/domain/health/sample';
import { HealthStoreError } from '@/services/ports/health-store';

import type { HealthOperation, MemoryHealthSettings } from './memory-health-state';

// Health Connect accepts at most 100 g of a nutrient in one record.
const MAX_AMOUNTS_BY_UNIT = { mg: 100_000, mcg: 100_000_000 };

export function canWrite({ grant }: MemoryHealthSettings, nutrientId: string): boolean {
  return grant?.writableNutrientIds.includes(nutrientId) ?? false;
}

export function getAccess(
  settings: MemoryHealthSettings,
  nutrientIds: readonly string[],
): HealthAccess {
  const { availability, grant, hidesReadAccess } = settings;
  if (availability !== 'available') return createNoAccess(availability);
  if (!grant) return { ...createNoAccess(availability), canRequest: true };
  const readAccess = grant.canRead ? 'granted' : 'denied';
  return {
    availability,
    canRequest: false,
    writableNutrientIds: nutrientIds.filter((id) => canWrite(settings, id)),
    readAccess: hidesReadAccess ? 'unknown' : readAccess,
  };
}

export function assertOperational(
  { availability, failingOperations }: MemoryHealthSettings,
  operation: HealthOperation,
): void {
  if (availability !== 'available' || failingOperations.includes(operation)) {
    throw new HealthStoreError(
      'unavailable',
      `operation=${operation} failed with availability=${availability}`,
    );
  }
}

export function assertWritable(settings: MemoryHealthSettings, nutrientId: string): void {
  if (!canWrite(settings, nutrientId)) {
    throw new HealthStoreError('denied', `No write grant for nutrientId=${nutrientId}`);
  }
}

export function assertValidSample(
  settings: MemoryHealthSettings,
  sample: OwnSample,
  now: Date,
): void {
  const isValid =
    HEALTH_NUTRIENT_IDS.includes(sample.nutrientId) &&
    !settings.rejectedNutrientIds.includes(sample.nutrientId) &&
    sample.syncKey.length > 0 &&
    Number.isInteger(sample.syncVersion) &&
    sample.amount > 0 &&
    sample.amount <= MAX_AMOUNTS_BY_UNIT[sample.unit] &&
    Date.parse(sample.takenAt) <= now.getTime();
  if (!isValid) throw new HealthStoreError('rejected', `Invalid sample: ${JSON.stringify(sample)}`);
}
