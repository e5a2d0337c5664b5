import { formatDose } from '../amounts/dose-format';
import type { LocaleSettings } from '../locale';
import { getInlineName, getNutrient } from '../nutrients';
import { listLoggedDoses, type NutrientDose, type Supplement } from '../supplements/supplement';
import { formatServings } from '../supplements/supplement-format';
import { formatCount, formatList } from '../text';
import type { NotificationContent } from './notification';
import { getReminderDose, type Reminder } from './reminder';

// A longer list is truncated on the lock screen.
const MAX_LISTED_DOSE_COUNT = 3;

function formatNutrientDose(dose: NutrientDose, locale: LocaleSettings): string {
  const nutrient = getNutrient(dose.nutrientId);
  return `${getInlineName(nutrient)} ${formatDose(nutrient, dose, locale)}`;
}

function createSupplementContent(
  supplement: Supplement,
  locale: LocaleSettings,
): NotificationContent {
  const { name, servingsPerLog } = supplement;
  const doses = listLoggedDoses(supplement);
  const servingsText = formatServings(servingsPerLog, locale);
  const dosesText =
    doses.length > MAX_LISTED_DOSE_COUNT
      ? formatCount(doses.length, 'ingredient')
      : formatList(doses.map((dose) => formatNutrientDose(dose, locale)));
  return { title: name, body: `Log records ${servingsText}: ${dosesText}.`, category: 'loggable' };
}

function createNutrientContent(reminder: Reminder, locale: LocaleSettings): NotificationContent {
  const nutrient = getNutrient(reminder.targetId);
  const title = nutrient.name;
  const dose = getReminderDose(reminder);
  return dose
    ? { title, body: `Log records ${formatDose(nutrient, dose, locale)}.`, category: 'loggable' }
    : { title, body: 'Open to enter the amount you took.', category: 'openOnly' };
}

/** Returns null when the reminder's supplement has been deleted. */
export function createNotificationContent(
  reminder: Reminder,
  supplements: readonly Supplement[],
  locale: LocaleSettings,
): NotificationContent | null {
  if (reminder.targetType === 'nutrient') return createNutrientContent(reminder, locale);
  const supplement = supplements.find(({ id }) => id === reminder.targetId);
  return supplement ? createSupplementContent(supplement, locale) : null;
}
