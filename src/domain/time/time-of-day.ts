import { parseDayKey, type DayKey } from './days';

/** A local wall-clock time as HH:mm. */
export type TimeOfDay = string;

export function createTimeOfDay(hour: number, minute: number): TimeOfDay {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return createTimeOfDay(instant.getHours(), instant.getMinutes());
}

/** Uses the current time zone. A time skipped by a clock change moves forward by the gap. */
export function createInstant(dayKey: DayKey, time: TimeOfDay): Date {
  const { year, month, day } = parseDayKey(dayKey);
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(year, month - 1, day, hour, minute);
}
