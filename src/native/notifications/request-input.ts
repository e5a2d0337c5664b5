import {
  SchedulableTriggerInputTypes,
  type NotificationRequestInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';

import {
  createSnoozeIdentifier,
  parseReminderId,
  serializeRequest,
  type NotificationRequest,
} from '@/domain/reminders/notification';
import { SNOOZE_MINUTES } from '@/domain/reminders/reminder';
import type { Trigger } from '@/domain/reminders/trigger';
import { parseTimeOfDay } from '@/domain/time/time-of-day';

import { CHANNEL_ID } from './notification-setup';

function toTriggerInput(trigger: Trigger): SchedulableNotificationTriggerInput {
  switch (trigger.type) {
    case 'daily':
      return { type: SchedulableTriggerInputTypes.DAILY, ...parseTimeOfDay(trigger.time) };
    case 'weekly':
      return {
        type: SchedulableTriggerInputTypes.WEEKLY,
        // expo-notifications numbers weekdays from Sunday = 1, and ISO from Monday = 1.
        weekday: (trigger.weekday % 7) + 1,
        ...parseTimeOfDay(trigger.time),
      };
    case 'once':
      return { type: SchedulableTriggerInputTypes.DATE, date: new Date(trigger.fireAt) };
  }
}

export function toRequestInput(request: NotificationRequest): NotificationRequestInput {
  const { identifier, title, body, category, trigger } = request;
  const data = {
    // Stored whole because iOS lists a date trigger as an interval, which cannot be compared.
    serializedRequest: serializeRequest(request),
    // ModicumAppDelegateSubscriber.swift schedules a snooze from these two values.
    snoozeIdentifier: createSnoozeIdentifier(parseReminderId(identifier)),
    snoozeSeconds: SNOOZE_MINUTES * 60,
  };
  return {
    identifier,
    content: { title, body, categoryIdentifier: category, sound: true, data },
    trigger: { ...toTriggerInput(trigger), channelId: CHANNEL_ID },
  };
}
