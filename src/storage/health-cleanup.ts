import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';
import { createCleanupRanges } from '@/domain/health/cleanup-ranges';
import { ALL_TIME } from '@/domain/health/time-range';
import type { IntakeEntry } from '@/domain/intake/entry';

import { queueRangeDeletion } from './health-deletion-table';
import { NUTRIENT_FILTER } from './health-entry-table';
import { lowerScanStart } from './health-metadata';
import type { SqlConnection } from './sql-connection';

async function queueCleanupRanges(
  connection: SqlConnection,
  entries: readonly Pick<IntakeEntry, 'takenAt'>[],
  nutrientIds: readonly string[],
): Promise<void> {
  for (const range of createCleanupRanges(entries.map(({ takenAt }) => takenAt))) {
    await queueRangeDeletion(connection, { ...range, nutrientIds });
  }
}

/**
 * Queues the deletion of every sample that the stored entries of nutrientIds can have. The same
 * transaction must then delete those entries or replace their sync keys.
 */
export async function queueStoredEntryCleanup(
  connection: SqlConnection,
  nutrientIds: readonly string[],
): Promise<void> {
  const params = [JSON.stringify(nutrientIds)];
  const storedTimes = await connection.getAllAsync<{ takenAt: string }>(
    `SELECT DISTINCT takenAt FROM IntakeEntry WHERE ${NUTRIENT_FILTER}`,
    params,
  );
  await queueCleanupRanges(connection, storedTimes, nutrientIds);
  // After an unsynced edit, the sample has the previous takenAt, which can be outside the ranges.
  await connection.runAsync(
    `INSERT INTO PendingSampleDeletion (syncKey, nutrientId, takenAt, healthSampleId)
     SELECT syncKey, nutrientId, takenAt, healthSampleId FROM IntakeEntry
     WHERE ${NUTRIENT_FILTER} AND syncVersion > 1 AND syncState != 'synced'`,
    params,
  );
}

/**
 * Call in the restore transaction, with sync paused, before deleting the stored entries. The
 * transaction must keep both deletion queues, and insert restoredEntries pending under new keys.
 */
export async function queueRestoreCleanup(
  connection: SqlConnection,
  restoredEntries: readonly Pick<IntakeEntry, 'nutrientId' | 'takenAt'>[],
): Promise<void> {
  await queueStoredEntryCleanup(connection, HEALTH_NUTRIENT_IDS);
  // The store can hold the backup's samples under unknown keys, from a wipe or another phone.
  const supportedEntries = restoredEntries.filter(({ nutrientId }) =>
    HEALTH_NUTRIENT_IDS.includes(nutrientId),
  );
  await queueCleanupRanges(connection, supportedEntries, HEALTH_NUTRIENT_IDS);
}

/** Must run in a transaction. Records that the store holds no own sample of nutrientIds. */
export async function recordAllSamplesRemoved(
  connection: SqlConnection,
  nutrientIds: readonly string[],
): Promise<void> {
  const params = [JSON.stringify(nutrientIds)];
  await connection.runAsync(`DELETE FROM PendingSampleDeletion WHERE ${NUTRIENT_FILTER}`, params);
  await connection.runAsync(`DELETE FROM PendingRangeDeletion WHERE ${NUTRIENT_FILTER}`, params);
  await connection.runAsync(
    `UPDATE IntakeEntry SET healthSampleId = NULL WHERE ${NUTRIENT_FILTER}`,
    params,
  );
  await lowerScanStart(connection, ALL_TIME.startAt);
}

/** Counts the samples of nutrientIds whose write the store acknowledged. Scans all entries. */
export async function countKnownSamples(
  connection: SqlConnection,
  nutrientIds: readonly string[],
): Promise<number> {
  const [row] = await connection.getAllAsync<{ sampleCount: number }>(
    `SELECT count(DISTINCT healthSampleId) AS sampleCount FROM (
       SELECT nutrientId, healthSampleId FROM IntakeEntry
       UNION ALL SELECT nutrientId, healthSampleId FROM PendingSampleDeletion)
     WHERE ${NUTRIENT_FILTER}`,
    [JSON.stringify(nutrientIds)],
  );
  return row?.sampleCount ?? 0;
}
