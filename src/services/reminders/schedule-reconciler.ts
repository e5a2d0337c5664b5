import { parseReminderId } from '@/domain/reminders/notification';
import { createNotificationContent } from '@/domain/reminders/notification-content';
import { planNotifications, type PlanInput } from '@/domain/reminders/notification-plan';
import { calculateScheduleDiff } from '@/domain/reminders/schedule-diff';
import { hasElapsed } from '@/domain/reminders/trigger';
import { selectReminders, updateReminderEnabled } from '@/storage/reminder-table';
import { selectSnoozes } from '@/storage/snooze-table';
import type { SqlConnection } from '@/storage/sql-connection';
import { selectSupplements } from '@/storage/supplement-table';

import type {
  NotificationPermission,
  NotificationScheduler,
  PresentedNotification,
} from '../ports/notification-scheduler';
import type { ServiceContext } from '../service-context';
import { dismissNotifications } from './scheduler-cleanup';

/** A notification is stale when its text no longer states what its Log action would record. */
function isStale(
  { identifier, title, body }: PresentedNotification,
  { reminders, supplements, locale }: PlanInput,
): boolean {
  const reminder = reminders.find(({ id }) => id === parseReminderId(identifier));
  const content = reminder && createNotificationContent(reminder, supplements, locale);
  return !content || content.title !== title || content.body !== body;
}

/** Returns the function that makes the scheduler match the database. Calls must not overlap. */
export function createScheduleReconciler(
  { database, device, changes }: ServiceContext,
  scheduler: NotificationScheduler,
): (options?: { shouldReschedule?: boolean }) => Promise<void> {
  let previousPermission: NotificationPermission | null = null;

  /** Returns the number of reminders disabled. */
  async function disableElapsedReminders(connection: SqlConnection): Promise<number> {
    const reminders = await selectReminders(connection);
    const elapsedReminders = reminders.filter(
      (reminder) => reminder.enabled && hasElapsed(reminder, device.getNow()),
    );
    for (const { id } of elapsedReminders) await updateReminderEnabled(connection, id, false);
    return elapsedReminders.length;
  }

  async function loadPlanInput(connection: SqlConnection): Promise<PlanInput> {
    return {
      reminders: await selectReminders(connection),
      snoozes: await selectSnoozes(connection),
      supplements: await selectSupplements(connection),
      now: device.getNow(),
      locale: device.getLocale(),
      timeZone: device.getTimeZone(),
    };
  }

  return async ({ shouldReschedule = false } = {}) => {
    const permission = await scheduler.getPermission();
    const disabledCount = await database.runTask(disableElapsedReminders);
    if (disabledCount > 0 || permission !== previousPermission) {
      previousPermission = permission;
      await changes.publish(['reminders']);
    }

    const pendingRequests = await scheduler.listPendingRequests();
    const input = await database.runTask(loadPlanInput);
    const diff = calculateScheduleDiff(planNotifications(input), pendingRequests, {
      now: input.now,
      hasPermission: permission === 'granted',
      maxPendingCount: scheduler.maxPendingCount,
      shouldReschedule,
    });
    for (const identifier of diff.identifiersToCancel) await scheduler.cancelRequest(identifier);
    for (const request of diff.requestsToSchedule) {
      // A rejected request is retried by the next call and does not block the others.
      await scheduler.scheduleRequest(request).catch(device.reportError);
    }
    await dismissNotifications(scheduler, (notification) => isStale(notification, input));
  };
}
