import type { IntakeEntry } from '@/domain/intake/entry';

import { lowerScanStart } from './health-metadata';
import type { SqlConnection } from './sql-connection';

export const NUTRIENT_FILTER = 'nutrientId IN (SELECT value FROM json_each(?))';

/** A position in the pending index. rowId orders entries that share a takenAt. */
export interface PendingCursor {
  takenAt: string;
  rowId: number;
}

export type PendingEntry = PendingCursor &
  Pick<IntakeEntry, 'nutrientId' | 'amount' | 'syncKey' | 'syncVersion'>;

export interface WriteResult {
  entry: PendingEntry;
  /** Null when the write failed. */
  healthSampleId: string | null;
}

/** Returns pending entries from startAt up to, but excluding, cursor. Newest first. */
export function selectPendingEntries(
  connection: SqlConnection,
  startAt: string,
  cursor: PendingCursor,
  maxCount: number,
): Promise<PendingEntry[]> {
  return connection.getAllAsync(
    `SELECT rowid AS rowId, nutrientId, amount, takenAt, syncKey, syncVersion FROM IntakeEntry
     WHERE syncState = 'pending' AND takenAt BETWEEN ?1 AND ?2 AND (takenAt < ?2 OR rowid < ?3)
     ORDER BY takenAt DESC, rowid DESC LIMIT ?4`,
    [startAt, cursor.takenAt, cursor.rowId, maxCount],
  );
}

/** Skips an entry that was edited or deleted during its write, because its result is stale. */
export async function updateWriteResults(
  connection: SqlConnection,
  results: readonly WriteResult[],
): Promise<void> {
  const rows = results.map(({ entry, healthSampleId }) => [
    entry.rowId,
    entry.syncKey,
    entry.syncVersion,
    healthSampleId,
  ]);
  await connection.runAsync(
    `WITH Result (entryRowId, syncKey, syncVersion, sampleId) AS (
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))
     UPDATE IntakeEntry
     SET syncState = iif(sampleId IS NULL, 'failed', 'synced'),
       healthSampleId = coalesce(sampleId, healthSampleId)
     FROM Result
     WHERE IntakeEntry.rowid = entryRowId AND IntakeEntry.syncKey = Result.syncKey
       AND IntakeEntry.syncVersion = Result.syncVersion`,
    [JSON.stringify(rows)],
  );
}

/** Must run in a transaction. Marks up to maxCount failed entries pending and returns how many. */
export async function requeueFailedEntries(
  connection: SqlConnection,
  maxCount: number,
): Promise<number> {
  const failedRows = "FROM IntakeEntry WHERE syncState = 'failed' ORDER BY takenAt LIMIT ?";
  const [oldest] = await connection.getAllAsync<{ takenAt: string }>(
    `SELECT takenAt ${failedRows}`,
    [1],
  );
  if (!oldest) return 0;
  await lowerScanStart(connection, oldest.takenAt);
  const { changes } = await connection.runAsync(
    `UPDATE IntakeEntry SET syncState = 'pending' WHERE rowid IN (SELECT rowid ${failedRows})`,
    [maxCount],
  );
  return changes;
}

/** Marks all entries of nutrientIds pending under new keys. keyPrefix must be unique. */
export async function replaceSyncKeys(
  connection: SqlConnection,
  nutrientIds: readonly string[],
  keyPrefix: string,
): Promise<void> {
  await connection.runAsync(
    `UPDATE IntakeEntry SET syncKey = ? || '-' || rowid, syncVersion = 1, syncState = 'pending'
     WHERE ${NUTRIENT_FILTER}`,
    [keyPrefix, JSON.stringify(nutrientIds)],
  );
}
