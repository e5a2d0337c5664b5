import { addDays, type DayKey } from '../time/days';
import { createInstant } from '../time/time-of-day';

/** startAt is inclusive and endAt exclusive. Both are in Date.toISOString() format. */
export interface TimeRange {
  startAt: string;
  endAt: string;
}

export const ALL_TIME: TimeRange = {
  startAt: '1970-01-01T00:00:00.000Z',
  endAt: '2200-01-01T00:00:00.000Z',
};

export function addMilliseconds(timestamp: string, milliseconds: number): string {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

export function getDayStart(dayKey: DayKey): string {
  return createInstant(dayKey, '00:00').toISOString();
}

export function createDayRange(firstDay: DayKey, lastDay: DayKey): TimeRange {
  return { startAt: getDayStart(firstDay), endAt: getDayStart(addDays(lastDay, 1)) };
}

export function isInRange(timestamp: string, { startAt, endAt }: TimeRange): boolean {
  return timestamp >= startAt && timestamp < endAt;
}
