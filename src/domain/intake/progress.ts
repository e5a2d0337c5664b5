import { calculatePercent, sumAmounts } from '../amounts/amount';
import { calculateLimitContribution } from '../amounts/dose';
import type { Target } from '../targets/target';
import { getLimitScope } from '../targets/upper-limit';
import type { ExternalIntake, IntakeEntry } from './entry';

/** aboveIfSupplements: only other apps' amounts, which may be food, exceed a limit that excludes food. */
export type LimitStatus = 'within' | 'aboveIfSupplements' | 'above';

/** The fields that progress depends on, so that previews can pass unsaved amounts. */
export interface DayAmounts {
  entries: readonly Pick<IntakeEntry, 'nutrientId' | 'amount' | 'form'>[];
  externalIntakes: readonly Pick<ExternalIntake, 'nutrientId' | 'amount'>[];
}

export interface NutrientProgress {
  target: Target;
  total: number;
  externalTotal: number;
  /** The amount that is known to count toward the upper limit. */
  limitTotal: number;
  percent: number;
  isHit: boolean;
  limitStatus: LimitStatus;
}

function getLimitStatus({ limit }: Target, knownTotal: number, possibleTotal: number): LimitStatus {
  if (limit === null || possibleTotal <= limit.amount) return 'within';
  return knownTotal > limit.amount ? 'above' : 'aboveIfSupplements';
}

/** The single source of the figures in every row, ring, chip, chart and preview. */
export function calculateProgress(target: Target, dayAmounts: DayAmounts): NutrientProgress {
  const { nutrient } = target;
  const entries = dayAmounts.entries.filter(({ nutrientId }) => nutrientId === nutrient.id);
  const externalTotal = sumAmounts(
    dayAmounts.externalIntakes
      .filter(({ nutrientId }) => nutrientId === nutrient.id)
      .map(({ amount }) => amount),
  );
  const total = sumAmounts([...entries.map(({ amount }) => amount), externalTotal]);

  const ownLimitTotal = sumAmounts(
    entries.map((entry) => calculateLimitContribution(nutrient, entry)),
  );
  const possibleLimitTotal = sumAmounts([ownLimitTotal, externalTotal]);
  const limitTotal = getLimitScope(nutrient).includesFood ? possibleLimitTotal : ownLimitTotal;

  return {
    target,
    total,
    externalTotal,
    limitTotal,
    percent: calculatePercent(total, target.amount),
    isHit: total >= target.amount,
    limitStatus: getLimitStatus(target, limitTotal, possibleLimitTotal),
  };
}
