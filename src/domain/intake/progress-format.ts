import { formatAmount, formatNumber } from '../amounts/number-format';
import type { LocaleSettings } from '../locale';
import type { NutrientProgress } from './progress';

export const LIMIT_WARNINGS = {
  above: 'above upper limit',
  aboveIfSupplements: 'above upper limit if from supplements',
};

/** Example: "100/75 mg". The unit may wrap, because the two numbers can fill a line. */
export function formatProgressRatio(
  { total, target }: NutrientProgress,
  locale: LocaleSettings,
): string {
  return `${formatNumber(total, locale)}/${formatNumber(target.amount, locale)} ${target.nutrient.unit}`;
}

/** Example: "100 of 75 mg". */
export function formatProgressPhrase(
  { total, target }: NutrientProgress,
  locale: LocaleSettings,
): string {
  return `${formatNumber(total, locale)} of ${formatAmount(target.amount, target.nutrient.unit, locale)}`;
}

export function formatPercent({ percent }: NutrientProgress, locale: LocaleSettings): string {
  return `${formatNumber(percent, locale)}%`;
}

/** Example: "2,500 of 75 mg, 3,333%, hit, above upper limit". */
export function formatSpokenProgress(progress: NutrientProgress, locale: LocaleSettings): string {
  const parts = [formatProgressPhrase(progress, locale), formatPercent(progress, locale)];
  if (progress.isHit) parts.push('hit');
  if (progress.limitStatus !== 'within') parts.push(LIMIT_WARNINGS[progress.limitStatus]);
  return parts.join(', ');
}
