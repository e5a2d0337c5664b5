import { formatNumber } from '../amounts/number-format';
import type { LogItem } from '../intake/day-log';
import { formatEntryTime } from '../intake/entry-format';
import type { LocaleSettings } from '../locale';
import { selectPlural } from '../text';

export function formatServings(servings: number, locale: LocaleSettings): string {
  return `${formatNumber(servings, locale)} ${selectPlural(servings, 'serving')}`;
}

/** Examples: "Logged 8:04 AM", or with dayPhrase "Logged twice today, last at 9:15 PM". */
export function formatLogStatus(
  logs: readonly LogItem[],
  locale: LocaleSettings,
  dayPhrase?: string,
): string | null {
  const lastLog = logs.at(-1);
  if (!lastLog) return null;
  const timeText = formatEntryTime(lastLog, locale);
  if (logs.length === 1)
    return dayPhrase ? `Logged ${dayPhrase} at ${timeText}` : `Logged ${timeText}`;
  const countText = logs.length === 2 ? 'twice' : `${logs.length} times`;
  return dayPhrase
    ? `Logged ${countText} ${dayPhrase}, last at ${timeText}`
    : `Logged ${countText}, ${timeText}`;
}
