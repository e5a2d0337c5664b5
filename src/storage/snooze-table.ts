import type { Snooze } from '@/domain/reminders/reminder';

import type { SqlConnection } from './sql-connection';

export function selectSnoozes(connection: SqlConnection): Promise<Snooze[]> {
  return connection.getAllAsync('SELECT * FROM Snooze', []);
}

export async function upsertSnooze(connection: SqlConnection, snooze: Snooze): Promise<void> {
  await connection.runAsync('INSERT OR REPLACE INTO Snooze (reminderId, fireAt) VALUES (?, ?)', [
    snooze.reminderId,
    snooze.fireAt,
  ]);
}

export async function deleteSnoozes(
  connection: SqlConnection,
  reminderIds: readonly string[],
): Promise<void> {
  await connection.runAsync(
    'DELETE FROM Snooze WHERE reminderId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(reminderIds)],
  );
}
