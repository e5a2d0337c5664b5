import { amountSchema } from '../amounts/amount-schema';
import { findNutrient } from '../nutrients';
import type { Supplement } from '../supplements/supplement';
import { toDayKey, type DayKey } from '../time/days';
import { createInstant, type TimeOfDay } from '../time/time-of-day';
import { getValidationMessage, validateWithSchema } from '../validation';
import {
  isTargetDeleted,
  type Reminder,
  type ReminderSchedule,
  type ReminderTarget,
} from './reminder';
import { listTriggers } from './trigger';

const NO_TARGET_MESSAGE = 'Choose a nutrient or a supplement';

export function findTargetError(
  target: ReminderTarget | null,
  supplements: readonly Supplement[],
): string | null {
  if (!target) return NO_TARGET_MESSAGE;
  if (target.targetType === 'nutrient' && !findNutrient(target.targetId)) return NO_TARGET_MESSAGE;
  return isTargetDeleted(target, supplements)
    ? 'That supplement has been deleted. Choose another'
    : null;
}

export function findWeekdaysError(weekdays: readonly number[]): string | null {
  return weekdays.length === 0 ? 'Choose at least one day' : null;
}

export function findPastDateError(date: DayKey, now: Date): string | null {
  return date < toDayKey(now) ? 'That date has passed. Choose today or later' : null;
}

/** Applies only when date is today; findPastDateError covers earlier days. */
export function findPastTimeError(date: DayKey, time: TimeOfDay, now: Date): string | null {
  const hasPassed = date === toDayKey(now) && createInstant(date, time) <= now;
  return hasPassed ? 'That time has passed. Choose a later one' : null;
}

function findScheduleError(
  { kind, weekdays, date, time }: ReminderSchedule,
  now: Date,
): string | null {
  if (kind === 'daily') return null;
  if (kind === 'weekly') return findWeekdaysError(weekdays);
  if (date === null) return 'Enter a date';
  return findPastDateError(date, now) ?? findPastTimeError(date, time, now);
}

/** Returns the first reason why reminder cannot be enabled. */
export function findReminderError(
  reminder: Reminder,
  supplements: readonly Supplement[],
  now: Date,
): string | null {
  return (
    findTargetError(reminder, supplements) ??
    getValidationMessage(validateWithSchema(amountSchema.nullable(), reminder.amount)) ??
    findScheduleError(reminder, now)
  );
}

/**
 * A snooze cannot be refused while the app is closed, so each repeating reminder reserves a request
 * for it. The snooze of a one-time reminder replaces the request that fired.
 */
function countRequiredRequests(reminder: Reminder): number {
  return reminder.kind === 'once' ? 1 : listTriggers(reminder).length + 1;
}

export function findCapacityError(
  reminders: readonly Reminder[],
  maxPendingCount: number,
): string | null {
  const requiredCount = reminders
    .filter(({ enabled }) => enabled)
    .reduce((count, reminder) => count + countRequiredRequests(reminder), 0);
  if (requiredCount <= maxPendingCount) return null;
  return (
    `This phone can schedule ${maxPendingCount} notifications, and these reminders need ` +
    `${requiredCount}, counting each weekday and room to snooze. Switch one off or choose fewer days.`
  );
}
