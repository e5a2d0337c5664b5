import type { Reminder } from '@/domain/reminders/reminder';

import { insertRows, type SqlConnection } from './sql-connection';

type ReminderRow = Omit<Reminder, 'weekdays' | 'enabled' | 'notificationIds'> & {
  weekdays: string;
  enabled: number;
  notificationIds: string;
};

const COLUMN_NAMES = [
  'id',
  'targetType',
  'targetId',
  'amount',
  'typedAmount',
  'typedUnit',
  'form',
  'kind',
  'weekdays',
  'time',
  'date',
  'enabled',
  'notificationIds',
] as const;

/** Returns reminders by time of day. */
export async function selectReminders(connection: SqlConnection): Promise<Reminder[]> {
  const rows = await connection.getAllAsync<ReminderRow>(
    'SELECT * FROM Reminder ORDER BY time, id',
    [],
  );
  return rows.map((row) => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    enabled: row.enabled === 1,
    notificationIds: JSON.parse(row.notificationIds),
  }));
}

export async function selectReminder(
  connection: SqlConnection,
  reminderId: string,
): Promise<Reminder | null> {
  const reminders = await selectReminders(connection);
  return reminders.find(({ id }) => id === reminderId) ?? null;
}

export function insertReminders(
  connection: SqlConnection,
  reminders: readonly Reminder[],
): Promise<void> {
  return insertRows(connection, 'Reminder', COLUMN_NAMES, reminders);
}

export async function updateReminderEnabled(
  connection: SqlConnection,
  reminderId: string,
  enabled: boolean,
): Promise<void> {
  await connection.runAsync('UPDATE Reminder SET enabled = ? WHERE id = ?', [
    Number(enabled),
    reminderId,
  ]);
}

/** A foreign key deletes the reminder's snooze. */
export async function deleteReminder(connection: SqlConnection, reminderId: string): Promise<void> {
  await connection.runAsync('DELETE FROM Reminder WHERE id = ?', [reminderId]);
}
