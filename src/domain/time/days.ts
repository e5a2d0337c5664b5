import { MILLISECONDS_PER_DAY, toWallClock } from './time-zone';

/** A local calendar day as YYYY-MM-DD. Keys sort chronologically as strings. */
export type DayKey = string;

export interface DateParts {
  year: number;
  /** 1–12. */
  month: number;
  day: number;
}

export function parseDayKey(dayKey: DayKey): DateParts {
  return {
    year: Number(dayKey.slice(0, 4)),
    month: Number(dayKey.slice(5, 7)),
    day: Number(dayKey.slice(8, 10)),
  };
}

/** An out-of-range month or day carries over. UTC keeps clock changes out of the arithmetic. */
export function createDayKey({ year, month, day }: DateParts): DayKey {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function isValidDayKey(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && createDayKey(parseDayKey(text)) === text;
}

/** Returns the day that contains instant in the current time zone. */
export function toDayKey(instant: Date): DayKey {
  return toWallClock(instant).slice(0, 10);
}

export function addDays(dayKey: DayKey, dayCount: number): DayKey {
  const parts = parseDayKey(dayKey);
  return createDayKey({ ...parts, day: parts.day + dayCount });
}

export function countDaysBetween(startDay: DayKey, endDay: DayKey): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
}

/** Lists firstDay through lastDay inclusive, oldest first. */
export function listDays(firstDay: DayKey, lastDay: DayKey): DayKey[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}
