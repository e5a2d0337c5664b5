import type { NotificationAction } from '@/domain/reminders/notification';

/** Each platform has its own identifier for a tap on the body, which maps to 'open'. */
export function parseActionIdentifier(actionIdentifier: string): NotificationAction {
  return actionIdentifier === 'log' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
}
