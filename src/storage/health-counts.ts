import { MAX_SYNC_COUNT, type SyncCounts } from '@/domain/health/sync-status';

import type { SqlConnection } from './sql-connection';

// Materialised so that both deletion counts share one grouping: a restore can queue thousands of rows.
const WITH_RANGES = `WITH QueuedRange AS MATERIALIZED (
  SELECT max(attemptCount) AS attemptCount FROM PendingRangeDeletion GROUP BY startAt, endAt)`;
const DELETIONS = `(SELECT attemptCount FROM PendingSampleDeletion
  UNION ALL SELECT attemptCount FROM QueuedRange)`;

function buildCappedCount(source: string): string {
  return `(SELECT count(*) FROM (SELECT 1 FROM ${source} LIMIT ${MAX_SYNC_COUNT}))`;
}

export async function selectSyncCounts(connection: SqlConnection, now: Date): Promise<SyncCounts> {
  const [counts] = await connection.getAllAsync<SyncCounts>(
    `${WITH_RANGES} SELECT
       ${buildCappedCount("IntakeEntry WHERE syncState = 'pending' AND takenAt <= ?1")} AS dueCount,
       ${buildCappedCount("IntakeEntry WHERE syncState = 'pending' AND takenAt > ?1")} AS futureCount,
       ${buildCappedCount("IntakeEntry WHERE syncState = 'failed'")} AS failedCount,
       ${buildCappedCount(DELETIONS)} AS deletionCount,
       ${buildCappedCount(`${DELETIONS} WHERE attemptCount > 0`)} AS failedDeletionCount`,
    [now.toISOString()],
  );
  if (!counts) throw new Error('Expected one row of sync counts, found none');
  return counts;
}
