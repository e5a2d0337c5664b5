import { formatAmount, formatNumber } from '../amounts/number-format';
import type { LocaleSettings } from '../locale';
import { getInlineName } from '../nutrients';
import { formatCount, formatList } from '../text';
import { formatDay } from '../time/date-format';
import { formatAge } from './age';
import { formatGroupName } from './group-format';
import { findOutdatedDriAmount, type Target } from './target';
import type { AgeTransition } from './target-changes';

const MAX_NAMED_CHANGE_COUNT = 6;

export const BASIS_ABBREVIATIONS = { rda: 'RDA', ai: 'AI' };

/** Example: "RDA for women aged 19–30". */
export function formatBasisForGroup({ recommendation, group }: Target): string {
  return `${BASIS_ABBREVIATIONS[recommendation.basis]} for ${formatGroupName(group)}`;
}

/** Examples: "you turn 31", "you turn 6 months". */
export function formatTransitionAge({ ageYears }: AgeTransition): string {
  return `you turn ${ageYears < 1 ? formatAge(ageYears) : ageYears}`;
}

/** Example: "On March 14 you turn 31, and magnesium goes from 310 to 320 mg." */
export function formatUpcomingTransition(
  transition: AgeTransition,
  locale: LocaleSettings,
): string {
  const changeTexts = transition.changes.map(
    ({ nutrient, previousAmount, nextAmount }, index) =>
      `${getInlineName(nutrient)} ${index === 0 ? 'goes from' : 'from'} ${formatNumber(previousAmount, locale)} to ${formatAmount(nextAmount, nutrient.unit, locale)}`,
  );
  const effectText =
    changeTexts.length > MAX_NAMED_CHANGE_COUNT
      ? `${formatCount(changeTexts.length, 'target')} change`
      : formatList(changeTexts);
  return `On ${formatDay(transition.dayKey, 'monthDayLong', locale)} ${formatTransitionAge(transition)}, and ${effectText}.`;
}

/** Returns null unless the DRI value has changed since the override was saved. */
export function formatDriChange(todayTarget: Target, locale: LocaleSettings): string | null {
  const outdatedAmount = findOutdatedDriAmount(todayTarget);
  if (outdatedAmount === null) return null;
  const currentText = formatAmount(
    todayTarget.recommendation.amount,
    todayTarget.nutrient.unit,
    locale,
  );
  return `The recommended amount has changed from ${formatNumber(outdatedAmount, locale)} to ${currentText} since you set your target.`;
}
