import { listOtherNutrientIds } from '@/domain/health/access';
import { ALL_TIME } from '@/domain/health/time-range';
import {
  countKnownSamples,
  queueStoredEntryCleanup,
  recordAllSamplesRemoved,
} from '@/storage/health-cleanup';
import { replaceSyncKeys } from '@/storage/health-entry-table';

import type { HealthStore } from '../ports/health-store';
import type { ServiceContext } from '../service-context';
import { callStore } from './store-call';

export interface SampleRemovalResult {
  /** Nutrients whose deletion was denied or failed. Empty when every own sample is gone. */
  remainingNutrientIds: string[];
  /** Their samples that the database knows of. Samples of an earlier install are not counted. */
  remainingSampleCount: number;
}

/** Returns the nutrientIds that succeeded. */
async function clearNutrients(
  { device, createId, commitChange }: ServiceContext,
  healthStore: HealthStore,
  nutrientIds: readonly string[],
): Promise<string[]> {
  if (nutrientIds.length === 0) return [];
  // Committed first, so that no crash can leave an entry marked synced without its sample.
  await commitChange(['syncState'], async (connection) => {
    await queueStoredEntryCleanup(connection, nutrientIds);
    await replaceSyncKeys(connection, nutrientIds, createId());
  });
  const outcome = await callStore(device, () =>
    healthStore.deleteSamplesInRange(nutrientIds, ALL_TIME),
  );
  if (!outcome.isSuccess) return [];
  await commitChange(['syncState'], (connection) =>
    recordAllSamplesRemoved(connection, outcome.value),
  );
  return outcome.value;
}

/** Sync must be paused. Entries that still exist when it resumes are written again. */
export async function removeAllSamples(
  context: ServiceContext,
  healthStore: HealthStore,
  writableNutrientIds: readonly string[],
): Promise<SampleRemovalResult> {
  const clearedIds = await clearNutrients(context, healthStore, writableNutrientIds);
  const remainingNutrientIds = listOtherNutrientIds(clearedIds);
  const remainingSampleCount = await context.database.runTask((connection) =>
    countKnownSamples(connection, remainingNutrientIds),
  );
  return { remainingNutrientIds, remainingSampleCount };
}
