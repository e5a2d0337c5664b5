import type { SampleReference } from '@/domain/health/sample';
import type { TimeRange } from '@/domain/health/time-range';

import { NUTRIENT_FILTER } from './health-entry-table';
import { lowerScanStart } from './health-metadata';
import { insertRows, type SqlConnection } from './sql-connection';

export interface SampleDeletion extends SampleReference {
  healthSampleId: string | null;
  attemptCount: number;
}

export interface RangeDeletion extends TimeRange {
  nutrientIds: readonly string[];
}

const RANGE_FILTER = `startAt = ? AND endAt = ? AND ${NUTRIENT_FILTER}`;

/** Returns the deletion with the fewest attempts, so that a failing one cannot block the others. */
export async function selectNextSampleDeletion(
  connection: SqlConnection,
  nutrientIds: readonly string[],
): Promise<SampleDeletion | null> {
  const [row] = await connection.getAllAsync<SampleDeletion>(
    `SELECT * FROM PendingSampleDeletion WHERE ${NUTRIENT_FILTER} ORDER BY attemptCount LIMIT 1`,
    [JSON.stringify(nutrientIds)],
  );
  return row ?? null;
}

export async function dequeueSampleDeletion(
  connection: SqlConnection,
  syncKey: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM PendingSampleDeletion WHERE syncKey = ?', [syncKey]);
}

export async function recordSampleDeletionFailure(
  connection: SqlConnection,
  syncKey: string,
): Promise<void> {
  await connection.runAsync(
    'UPDATE PendingSampleDeletion SET attemptCount = attemptCount + 1 WHERE syncKey = ?',
    [syncKey],
  );
}

export async function selectRangeDeletions(connection: SqlConnection): Promise<RangeDeletion[]> {
  const rows = await connection.getAllAsync<TimeRange & { nutrientIds: string }>(
    `SELECT startAt, endAt, group_concat(DISTINCT nutrientId) AS nutrientIds
     FROM PendingRangeDeletion GROUP BY startAt, endAt`,
    [],
  );
  return rows.map((row) => ({ ...row, nutrientIds: row.nutrientIds.split(',') }));
}

export function queueRangeDeletion(
  connection: SqlConnection,
  { nutrientIds, startAt, endAt }: RangeDeletion,
): Promise<void> {
  const rows = nutrientIds.map((nutrientId) => ({ nutrientId, startAt, endAt }));
  return insertRows(connection, 'PendingRangeDeletion', ['nutrientId', 'startAt', 'endAt'], rows);
}

/** Must run in a transaction. Dequeues clearedNutrientIds and counts a failure for the rest. */
export async function recordRangeDeletionResult(
  connection: SqlConnection,
  { nutrientIds, startAt, endAt }: RangeDeletion,
  clearedNutrientIds: readonly string[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM PendingRangeDeletion WHERE ${RANGE_FILTER}`, [
    startAt,
    endAt,
    JSON.stringify(clearedNutrientIds),
  ]);
  await connection.runAsync(
    `UPDATE PendingRangeDeletion SET attemptCount = attemptCount + 1 WHERE ${RANGE_FILTER}`,
    [startAt, endAt, JSON.stringify(nutrientIds)],
  );
  // Entries in the range were skipped while the deletion was queued.
  if (clearedNutrientIds.length > 0) await lowerScanStart(connection, startAt);
}
