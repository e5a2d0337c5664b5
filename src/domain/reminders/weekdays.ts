import type { LocaleSettings } from '../locale';
import { formatDay } from '../time/date-format';
import { addDays, type DayKey } from '../time/days';

/** ISO weekdays, Monday through Sunday. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = '2024-01-01';

export function getWeekday(dayKey: DayKey): number {
  return new Date(dayKey).getUTCDay() || 7;
}

/** Sorts weekdays and removes duplicates and values outside 1–7. */
export function normalizeWeekdays(weekdays: readonly number[]): number[] {
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayLong',
  locale: LocaleSettings,
): string {
  return formatDay(addDays(REFERENCE_MONDAY, weekday - 1), style, locale);
}
