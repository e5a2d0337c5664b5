import type { DayKey } from './days';
import { fromWallClock, toWallClock } from './time-zone';

/** A local wall-clock time as HH:mm. */
export type TimeOfDay = string;

export function createTimeOfDay(hour: number, minute: number): TimeOfDay {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return toWallClock(instant).slice(11);
}

/** Uses the current time zone. */
export function createInstant(dayKey: DayKey, time: TimeOfDay): Date {
  return fromWallClock(`${dayKey}T${time}`);
}
