import { SNOOZE_MINUTES } from './reminder';
import type { Trigger } from './trigger';

/** A tap on the notification's body is also 'open'. */
export type NotificationAction = 'log' | 'snooze' | 'open';
export type NotificationCategory = 'loggable' | 'openOnly';

export const CATEGORY_ACTIONS: Record<NotificationCategory, readonly NotificationAction[]> = {
  loggable: ['log', 'snooze'],
  openOnly: ['open'],
};

export const ACTION_LABELS: Record<NotificationAction, string> = {
  log: 'Log',
  snooze: `Snooze ${SNOOZE_MINUTES} min`,
  open: 'Open',
};

export interface NotificationContent {
  title: string;
  body: string;
  category: NotificationCategory;
}

export interface NotificationRequest extends NotificationContent {
  identifier: string;
  trigger: Trigger;
  /** Android keeps a scheduled alarm in its old time zone, so a new zone is a new request. */
  timeZone: string;
}

export interface PendingRequest {
  identifier: string;
  /** The result of serializeRequest for the request as it was scheduled. */
  serializedRequest: string;
}

export function serializeRequest(request: NotificationRequest): string {
  return JSON.stringify(request);
}

export function createRequestIdentifier(reminderId: string, trigger: Trigger): string {
  const prefix = trigger.type === 'weekly' ? `weekly${trigger.weekday}` : trigger.type;
  return `${prefix}.${reminderId}`;
}

export function createSnoozeIdentifier(reminderId: string): string {
  return `snooze.${reminderId}`;
}

export function parseReminderId(identifier: string): string {
  return identifier.slice(identifier.indexOf('.') + 1);
}
