import type { Reminder } from '@/domain/reminders/reminder';
import type { NotificationPermission } from '@/services/ports/notification-scheduler';

import { useServices } from './use-services';
import { NO_TOPICS, useStoredQuery } from './use-stored-query';

const REMINDER_TOPICS = ['reminders'] as const;

export function useReminders(): Reminder[] | undefined {
  return useStoredQuery(REMINDER_TOPICS, useServices().reminders.loadReminders);
}

export function useNotificationPermission(): NotificationPermission | undefined {
  return useStoredQuery(REMINDER_TOPICS, useServices().reminders.getPermission);
}

/** Loads once, so that an editor stays mounted while it closes after a deletion. */
export function useReminderSnapshot(): Reminder[] | undefined {
  return useStoredQuery(NO_TOPICS, useServices().reminders.loadReminders);
}
