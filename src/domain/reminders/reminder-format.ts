import { formatDose } from '../amounts/dose-format';
import type { LocaleSettings } from '../locale';
import { getNutrient } from '../nutrients';
import type { Supplement } from '../supplements/supplement';
import { formatDayPhrase } from '../time/date-format';
import { toDayKey, type DayKey } from '../time/days';
import { getReminderDose, isTargetDeleted, type Reminder } from './reminder';
import { findNextOccurrence, listTriggers } from './trigger';
import { formatWeekday, WEEKDAYS } from './weekdays';

/** Examples: "Daily multi", "Iron", "Iron, 18 mg". */
export function formatReminderTarget(
  reminder: Reminder,
  supplements: readonly Supplement[],
  locale: LocaleSettings,
): string {
  if (reminder.targetType === 'supplement') {
    return supplements.find(({ id }) => id === reminder.targetId)?.name ?? 'Deleted supplement';
  }
  const nutrient = getNutrient(reminder.targetId);
  const dose = getReminderDose(reminder);
  return dose ? `${nutrient.name}, ${formatDose(nutrient, dose, locale)}` : nutrient.name;
}

function formatRecurrence(
  { kind, weekdays, date }: Reminder,
  today: DayKey,
  locale: LocaleSettings,
): string {
  if (date !== null) return `Once, ${formatDayPhrase(date, today, locale)}`;
  if (kind === 'daily' || weekdays.length === WEEKDAYS.length) return 'Every day';
  return weekdays.map((weekday) => formatWeekday(weekday, 'weekday', locale)).join(', ');
}

/** Examples: "Mon, Wed, Fri · next tomorrow", "Once, on Jan 5 · finished". */
export function formatReminderSchedule(
  reminder: Reminder,
  supplements: readonly Supplement[],
  now: Date,
  locale: LocaleSettings,
): string {
  if (isTargetDeleted(reminder, supplements)) return 'Off because its supplement was deleted';

  const today = toDayKey(now);
  const recurrence = formatRecurrence(reminder, today, locale);
  const nextOccurrence = findNextOccurrence(listTriggers(reminder), now);
  if (!nextOccurrence) return `${recurrence} · finished`;
  if (!reminder.enabled) return `${recurrence} · off`;
  if (reminder.kind === 'once') return recurrence;
  return `${recurrence} · next ${formatDayPhrase(toDayKey(nextOccurrence), today, locale)}`;
}
