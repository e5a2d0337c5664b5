import type { LocaleSettings } from '../locale';
import { formatDay, formatTimestamp } from '../time/date-format';
import { toDayKey } from '../time/days';
import type { EntryTime, IntakeEntry } from './entry';

export function formatEntrySource({ source, supplementName }: IntakeEntry): string {
  if (source !== 'notification') return supplementName ?? 'Quick log';
  return supplementName ? `${supplementName}, from a reminder` : 'From a reminder';
}

/** Adds the weekday when a time zone change has put takenAt on another day than dayKey. */
export function formatEntryTime({ dayKey, takenAt }: EntryTime, locale: LocaleSettings): string {
  const localDay = toDayKey(new Date(takenAt));
  const timeText = formatTimestamp(takenAt, locale);
  return localDay === dayKey ? timeText : `${formatDay(localDay, 'weekday', locale)} ${timeText}`;
}
