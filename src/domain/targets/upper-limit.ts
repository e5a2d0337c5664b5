import { calculateLimitContribution, createDose, type Dose } from '../amounts/dose';
import type { LimitScope, Nutrient } from '../nutrients';
import type { DriRow } from './dri';

const TOTAL_INTAKE_SCOPE: LimitScope = {
  includesFood: true,
  summary: 'Food and supplements together',
  description: 'Counts food and supplements together.',
};

export function getLimitScope(nutrient: Nutrient): LimitScope {
  return nutrient.limitScope ?? TOTAL_INTAKE_SCOPE;
}

/** amount is in the nutrient's fixed unit; typedAmount and typedUnit are the published figure. */
export function getUpperLimit(nutrient: Nutrient, row: DriRow): Dose | null {
  return row.ul === null
    ? null
    : createDose(nutrient, row.ul, getLimitScope(nutrient).publishedUnit);
}

export function isDoseAboveLimit(nutrient: Nutrient, dose: Dose, limit: Dose | null): boolean {
  return limit !== null && calculateLimitContribution(nutrient, dose) > limit.amount;
}
