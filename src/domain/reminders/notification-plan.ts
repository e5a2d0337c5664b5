import type { LocaleSettings } from '../locale';
import type { Supplement } from '../supplements/supplement';
import {
  createRequestIdentifier,
  createSnoozeIdentifier,
  type NotificationRequest,
} from './notification';
import { createNotificationContent } from './notification-content';
import type { Reminder, Snooze } from './reminder';
import { hasElapsed, listTriggers } from './trigger';

export interface PlanInput {
  reminders: readonly Reminder[];
  snoozes: readonly Snooze[];
  supplements: readonly Supplement[];
  now: Date;
  locale: LocaleSettings;
  timeZone: string;
}

function planReminder(reminder: Reminder, input: PlanInput): NotificationRequest[] {
  const { snoozes, supplements, now, locale, timeZone } = input;
  const content = createNotificationContent(reminder, supplements, locale);
  if (!content) return [];

  const triggers = reminder.enabled || hasElapsed(reminder, now) ? listTriggers(reminder) : [];
  const requests = triggers.map((trigger) => ({
    identifier: createRequestIdentifier(reminder.id, trigger),
    trigger,
  }));
  const snooze = snoozes.find(({ reminderId }) => reminderId === reminder.id);
  if (snooze) {
    requests.push({
      identifier: createSnoozeIdentifier(reminder.id),
      trigger: { type: 'once', fireAt: snooze.fireAt },
    });
  }
  return requests.map((request) => ({ ...request, ...content, timeZone }));
}

/**
 * Returns every request that the scheduler may hold. Elapsed one-time requests are included:
 * delivery can be late, and cancelling one that is still pending would lose its notification.
 */
export function planNotifications(input: PlanInput): NotificationRequest[] {
  return input.reminders.flatMap((reminder) => planReminder(reminder, input));
}
