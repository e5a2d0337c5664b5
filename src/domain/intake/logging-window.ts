import { addDays, toDayKey, type DayKey } from '../time/days';
import { createInstant, toTimeOfDay, type TimeOfDay } from '../time/time-of-day';
import { UserError } from '../user-error';
import type { EntryTime } from './entry';

export const BACKDATE_DAY_COUNT = 10;

export function getEarliestEditableDay(today: DayKey): DayKey {
  return addDays(today, -BACKDATE_DAY_COUNT);
}

export function clampToLoggingWindow(dayKey: DayKey, today: DayKey): DayKey {
  const earliestDay = getEarliestEditableDay(today);
  if (dayKey < earliestDay) return earliestDay;
  return dayKey > today ? today : dayKey;
}

export function isInLoggingWindow(dayKey: DayKey, today: DayKey): boolean {
  return clampToLoggingWindow(dayKey, today) === dayKey;
}

export function assertInLoggingWindow(dayKey: DayKey, now: Date): void {
  if (!isInLoggingWindow(dayKey, toDayKey(now))) {
    throw new UserError(`Only today and the ${BACKDATE_DAY_COUNT} days before it can be changed.`);
  }
}

export function createEntryTime(dayKey: DayKey, time: TimeOfDay): EntryTime {
  return { dayKey, takenAt: createInstant(dayKey, time).toISOString() };
}

/** Returns now for today, and the same clock time for any other day. */
export function getDefaultEntryTime(dayKey: DayKey, now: Date): EntryTime {
  if (dayKey === toDayKey(now)) return { dayKey, takenAt: now.toISOString() };
  return createEntryTime(dayKey, toTimeOfDay(now));
}
