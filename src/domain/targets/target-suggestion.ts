import { multiplyAmount, sumAmounts } from '../amounts/amount';
import { createDose, type Dose } from '../amounts/dose';
import type { TargetAdjustment } from '../nutrients';
import type { Target } from './target';
import { isDoseAboveLimit } from './upper-limit';

const MIN_AGE_YEARS = 14;

export interface TargetSuggestion {
  adjustment: TargetAdjustment;
  dose: Dose;
}

/** Applies the nutrient's published adjustment to the DRI value, never to an override. */
export function findTargetSuggestion({
  nutrient,
  group,
  recommendation,
  limit,
}: Target): TargetSuggestion | null {
  const { adjustment } = nutrient;
  if (!adjustment || group.ageMinYears < MIN_AGE_YEARS) return null;
  const scaledAmount = multiplyAmount(recommendation.amount, adjustment.factor);
  const dose = createDose(nutrient, sumAmounts([scaledAmount, adjustment.addend]));
  return isDoseAboveLimit(nutrient, dose, limit) ? null : { adjustment, dose };
}
