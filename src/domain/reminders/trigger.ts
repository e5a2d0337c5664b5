import { addDays, listDays, toDayKey } from '../time/days';
import { createInstant, type TimeOfDay } from '../time/time-of-day';
import type { ReminderSchedule } from './reminder';
import { getWeekday } from './weekdays';

/** Repeating triggers use local wall-clock time and ISO weekdays. fireAt is a UTC timestamp. */
export type Trigger =
  | { type: 'daily'; time: TimeOfDay }
  | { type: 'weekly'; weekday: number; time: TimeOfDay }
  | { type: 'once'; fireAt: string };

export function listTriggers({ kind, weekdays, time, date }: ReminderSchedule): Trigger[] {
  switch (kind) {
    case 'daily':
      return [{ type: 'daily', time }];
    case 'weekly':
      return weekdays.map((weekday) => ({ type: 'weekly', weekday, time }));
    case 'once':
      return date ? [{ type: 'once', fireAt: createInstant(date, time).toISOString() }] : [];
  }
}

/** Returns the first occurrence of any of triggers that is later than start. */
export function findNextOccurrence(triggers: readonly Trigger[], start: Date): Date | null {
  const firstDay = toDayKey(start);
  const days = listDays(firstDay, addDays(firstDay, 7));
  const timestamps = triggers
    .flatMap((trigger) => {
      if (trigger.type === 'once') return [Date.parse(trigger.fireAt)];
      return days
        .filter((dayKey) => trigger.type === 'daily' || getWeekday(dayKey) === trigger.weekday)
        .map((dayKey) => createInstant(dayKey, trigger.time).getTime());
    })
    .filter((timestamp) => timestamp > start.getTime());
  return timestamps.length > 0 ? new Date(Math.min(...timestamps)) : null;
}

export function hasElapsed(schedule: ReminderSchedule, now: Date): boolean {
  return schedule.kind === 'once' && findNextOccurrence(listTriggers(schedule), now) === null;
}
