import type { Reminder } from '@/domain/reminders/reminder';
import { findCapacityError, findReminderError } from '@/domain/reminders/reminder-validation';
import { UserError } from '@/domain/user-error';
import * as reminderTable from '@/storage/reminder-table';
import type { SqlConnection } from '@/storage/sql-connection';
import { selectSupplements } from '@/storage/supplement-table';

export async function requireReminder(
  connection: SqlConnection,
  reminderId: string,
): Promise<Reminder> {
  const reminder = await reminderTable.selectReminder(connection, reminderId);
  if (!reminder) throw new UserError('That reminder has been deleted.');
  return reminder;
}

/** Throws a UserError unless reminder can be enabled alongside the other stored reminders. */
export async function assertSchedulable(
  connection: SqlConnection,
  reminder: Reminder,
  now: Date,
  maxPendingCount: number,
): Promise<void> {
  const storedReminders = await reminderTable.selectReminders(connection);
  const otherReminders = storedReminders.filter(({ id }) => id !== reminder.id);
  const message =
    findReminderError(reminder, await selectSupplements(connection), now) ??
    findCapacityError([...otherReminders, { ...reminder, enabled: true }], maxPendingCount);
  if (message) throw new UserError(message);
}
