import { normalizeNumericText } from '../digits';
import type { LocaleSettings } from '../locale';
import { countDaysBetween, type DateParts, type DayKey } from './days';
import { toTimeOfDay, type TimeOfDay } from './time-of-day';

const FORMAT_OPTIONS = {
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayLong: { month: 'long', day: 'numeric' },
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  numeric: { year: 'numeric', month: '2-digit', day: '2-digit' },
  // hour12: true formats 12:30 as "0:30 pm" in locales whose default clock is 24-hour.
  time12Hour: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatStyle = keyof typeof FORMAT_OPTIONS;
export type DayStyle = Exclude<FormatStyle, 'time12Hour'>;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

const formatterCache = new Map<string, Intl.DateTimeFormat>();

// Wall-clock values are formatted as UTC, so a cached formatter survives a time zone change.
function formatWallClock(isoText: string, style: FormatStyle, languageTag: string): string {
  const cacheKey = `${languageTag} ${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const options = { ...FORMAT_OPTIONS[style], calendar: 'gregory', timeZone: 'UTC' };
    formatter = new Intl.DateTimeFormat(languageTag, options);
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(new Date(`${isoText}:00Z`));
}

export function formatDay(dayKey: DayKey, style: DayStyle, locale: LocaleSettings): string {
  return formatWallClock(`${dayKey}T12:00`, style, locale.languageTag);
}

/** Examples: "Jan 5", or "Dec 28, 2025" when the year differs from today's. */
export function formatShortDay(dayKey: DayKey, today: DayKey, locale: LocaleSettings): string {
  const isSameYear = dayKey.slice(0, 4) === today.slice(0, 4);
  return formatDay(dayKey, isSameYear ? 'monthDay' : 'monthDayYear', locale);
}

/** For use mid-sentence: "today", "yesterday", "tomorrow" or "on Jan 5". */
export function formatDayPhrase(dayKey: DayKey, today: DayKey, locale: LocaleSettings): string {
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, dayKey));
  return relativeName ?? `on ${formatShortDay(dayKey, today, locale)}`;
}

/** For use as a label: "Today", "Yesterday" or "Tue, Jan 5". */
export function formatDayLabel(dayKey: DayKey, today: DayKey, locale: LocaleSettings): string {
  if (dayKey === today) return 'Today';
  if (countDaysBetween(dayKey, today) === 1) return 'Yesterday';
  return `${formatDay(dayKey, 'weekday', locale)}, ${formatShortDay(dayKey, today, locale)}`;
}

export function formatTime(time: TimeOfDay, locale: LocaleSettings): string {
  if (locale.uses24HourClock) return time;
  return formatWallClock(`2000-01-01T${time}`, 'time12Hour', locale.languageTag);
}

/** Formats the local time of an ISO timestamp. */
export function formatTimestamp(timestamp: string, locale: LocaleSettings): string {
  return formatTime(toTimeOfDay(new Date(timestamp)), locale);
}

/** Returns the order in which the locale writes a date, read from a formatted sample. */
export function getDateFieldOrder(locale: LocaleSettings): (keyof DateParts)[] {
  const sample = normalizeNumericText(formatDay('2033-11-22', 'numeric', locale));
  const indexes = {
    year: sample.indexOf('2033'),
    month: sample.indexOf('11'),
    day: sample.indexOf('22'),
  };
  const fields: (keyof DateParts)[] = ['month', 'day', 'year'];
  return fields.sort((first, second) => indexes[first] - indexes[second]);
}
