import type { Dose } from '@/domain/amounts/dose';
import type { BackupEntry } from '@/domain/backup/backup';
import type { EntryTime, ExternalIntake, IntakeEntry, IntakeRecords } from '@/domain/intake/entry';
import type { DayKey } from '@/domain/time/days';

import { insertRows, type SqlConnection } from './sql-connection';

const BACKUP_COLUMN_NAMES = [
  'id',
  'nutrientId',
  'amount',
  'typedAmount',
  'typedUnit',
  'form',
  'takenAt',
  'dayKey',
  'supplementId',
  'supplementName',
  'logGroupId',
  'source',
] as const;
const SYNC_COLUMN_NAMES = ['healthSampleId', 'syncState', 'syncKey', 'syncVersion'] as const;
const COLUMN_NAMES = [...BACKUP_COLUMN_NAMES, ...SYNC_COLUMN_NAMES];

const ID_FILTER = 'id IN (SELECT value FROM json_each(?))';
const MARK_FOR_SYNC = `syncVersion = syncVersion + 1,
  syncState = iif(syncState = 'notSupported', syncState, 'pending')`;

// Bounds the scan for distinct doses, so its cost does not grow with the history.
const RECENT_ENTRY_COUNT = 50;

/** Returns own entries by time, and other apps' totals, for firstDay through lastDay. */
export async function selectIntakeRecords(
  connection: SqlConnection,
  firstDay: DayKey,
  lastDay: DayKey,
): Promise<IntakeRecords> {
  const [entries, externalIntakes] = await Promise.all([
    connection.getAllAsync<IntakeEntry>(
      'SELECT * FROM IntakeEntry WHERE dayKey BETWEEN ? AND ? ORDER BY takenAt, rowid',
      [firstDay, lastDay],
    ),
    connection.getAllAsync<ExternalIntake>(
      'SELECT * FROM ExternalIntake WHERE dayKey BETWEEN ? AND ?',
      [firstDay, lastDay],
    ),
  ]);
  return { entries, externalIntakes };
}

export function selectEntriesById(
  connection: SqlConnection,
  entryIds: readonly string[],
): Promise<IntakeEntry[]> {
  return connection.getAllAsync(`SELECT * FROM IntakeEntry WHERE ${ID_FILTER} ORDER BY rowid`, [
    JSON.stringify(entryIds),
  ]);
}

export function selectBackupEntries(connection: SqlConnection): Promise<BackupEntry[]> {
  return connection.getAllAsync(
    `SELECT ${BACKUP_COLUMN_NAMES.join(', ')} FROM IntakeEntry ORDER BY rowid`,
    [],
  );
}

export async function selectEarliestDay(connection: SqlConnection): Promise<DayKey | null> {
  const [row] = await connection.getAllAsync<{ dayKey: DayKey | null }>(
    `SELECT min(dayKey) AS dayKey FROM (
       SELECT min(dayKey) AS dayKey FROM IntakeEntry
       UNION ALL SELECT min(dayKey) FROM ExternalIntake)`,
    [],
  );
  return row?.dayKey ?? null;
}

/** Returns the distinct doses of nutrientId most recently logged outside a supplement. */
export function selectRecentDoses(
  connection: SqlConnection,
  nutrientId: string,
  maxCount: number,
): Promise<Dose[]> {
  return connection.getAllAsync(
    `SELECT amount, typedAmount, typedUnit, form FROM (
       SELECT rowid AS insertOrder, * FROM IntakeEntry
       WHERE nutrientId = ? AND supplementName IS NULL ORDER BY rowid DESC LIMIT ?)
     GROUP BY amount, typedAmount, typedUnit, form ORDER BY max(insertOrder) DESC LIMIT ?`,
    [nutrientId, RECENT_ENTRY_COUNT, maxCount],
  );
}

export function insertEntries(
  connection: SqlConnection,
  entries: readonly IntakeEntry[],
): Promise<void> {
  return insertRows(connection, 'IntakeEntry', COLUMN_NAMES, entries);
}

export async function updateEntryDose(
  connection: SqlConnection,
  entryId: string,
  dose: Dose,
): Promise<void> {
  await connection.runAsync(
    `UPDATE IntakeEntry SET amount = ?, typedAmount = ?, typedUnit = ?, form = ?, ${MARK_FOR_SYNC}
     WHERE id = ?`,
    [dose.amount, dose.typedAmount, dose.typedUnit, dose.form, entryId],
  );
}

export async function updateEntryTimes(
  connection: SqlConnection,
  entryIds: readonly string[],
  time: EntryTime,
): Promise<void> {
  await connection.runAsync(
    `UPDATE IntakeEntry SET dayKey = ?, takenAt = ?, ${MARK_FOR_SYNC} WHERE ${ID_FILTER}`,
    [time.dayKey, time.takenAt, JSON.stringify(entryIds)],
  );
}

export async function detachFromLogGroup(
  connection: SqlConnection,
  entryId: string,
): Promise<void> {
  await connection.runAsync('UPDATE IntakeEntry SET logGroupId = NULL WHERE id = ?', [entryId]);
}

/**
 * Also queues the deletion of each entry's health sample, even when healthSampleId is NULL:
 * a write may be in flight, or may have completed just before a crash.
 */
export async function deleteEntries(
  connection: SqlConnection,
  entryIds: readonly string[],
): Promise<void> {
  const params = [JSON.stringify(entryIds)];
  await connection.runAsync(
    `INSERT INTO PendingSampleDeletion (syncKey, nutrientId, takenAt, healthSampleId)
     SELECT syncKey, nutrientId, takenAt, healthSampleId FROM IntakeEntry
     WHERE ${ID_FILTER} AND syncState != 'notSupported'`,
    params,
  );
  await connection.runAsync(`DELETE FROM IntakeEntry WHERE ${ID_FILTER}`, params);
}
