import { formatCount } from '../text';
import { createDayKey, parseDayKey, type DayKey } from '../time/days';

const MONTHS_PER_YEAR = 12;

/** Returns 0 for a day before birthDate. */
function countCompletedMonths(birthDate: DayKey, dayKey: DayKey): number {
  const birth = parseDayKey(birthDate);
  const current = parseDayKey(dayKey);
  const monthCount = (current.year - birth.year) * MONTHS_PER_YEAR + current.month - birth.month;
  return Math.max(0, current.day < birth.day ? monthCount - 1 : monthCount);
}

/** Whole years, or twelfths of a year under age one: 6 months is 0.5. */
export function toAgeYears(completedMonths: number): number {
  const years = completedMonths / MONTHS_PER_YEAR;
  return years < 1 ? years : Math.floor(years);
}

export function toAgeMonths(ageYears: number): number {
  return Math.round(ageYears * MONTHS_PER_YEAR);
}

export function calculateAgeYears(birthDate: DayKey, dayKey: DayKey): number {
  return toAgeYears(countCompletedMonths(birthDate, dayKey));
}

/** Returns the first day of ageYears. A day that the month lacks becomes the 1st of the next. */
export function getFirstDayOfAge(birthDate: DayKey, ageYears: number): DayKey {
  const birth = parseDayKey(birthDate);
  const month = birth.month + toAgeMonths(ageYears);
  const anniversary = createDayKey({ ...birth, month });
  const firstOfNextMonth = createDayKey({ year: birth.year, month: month + 1, day: 1 });
  return anniversary < firstOfNextMonth ? anniversary : firstOfNextMonth;
}

/** Examples: "30 years", "5 months". */
export function formatAge(ageYears: number): string {
  return ageYears < 1 ? formatCount(toAgeMonths(ageYears), 'month') : formatCount(ageYears, 'year');
}
