import { ALL_TIME } from '@/domain/health/time-range';

import { selectMetadata, upsertMetadata } from './metadata-table';
import type { SqlConnection } from './sql-connection';

// Invariant: before the scan start, no pending entry of the scanned nutrients can be written.
// A sync pass can therefore skip the older entries that stay pending because they are denied.
const SCAN_START_KEY = 'healthScanStartAt';
const SCAN_NUTRIENTS_KEY = 'healthScanNutrientIds';
const LAST_SYNCED_KEY = 'healthLastSyncedAt';

/** Returns ALL_TIME.startAt unless the last complete scan covered exactly nutrientIds. */
export async function selectScanStart(
  connection: SqlConnection,
  nutrientIds: readonly string[],
): Promise<string> {
  const scannedIds = await selectMetadata(connection, SCAN_NUTRIENTS_KEY);
  if (scannedIds !== nutrientIds.join()) return ALL_TIME.startAt;
  return (await selectMetadata(connection, SCAN_START_KEY)) ?? ALL_TIME.startAt;
}

/** Must run in a transaction. */
export async function upsertScanStart(
  connection: SqlConnection,
  nutrientIds: readonly string[],
  startAt: string,
): Promise<void> {
  await upsertMetadata(connection, SCAN_NUTRIENTS_KEY, nutrientIds.join());
  await upsertMetadata(connection, SCAN_START_KEY, startAt);
}

/** Makes the next scan reach back at least to startAt. */
export async function lowerScanStart(connection: SqlConnection, startAt: string): Promise<void> {
  await connection.runAsync('UPDATE Metadata SET value = min(value, ?) WHERE key = ?', [
    startAt,
    SCAN_START_KEY,
  ]);
}

export function selectLastSyncedAt(connection: SqlConnection): Promise<string | null> {
  return selectMetadata(connection, LAST_SYNCED_KEY);
}

export function upsertLastSyncedAt(connection: SqlConnection, now: Date): Promise<void> {
  return upsertMetadata(connection, LAST_SYNCED_KEY, now.toISOString());
}
