import { createDose } from '@/domain/amounts/dose';
import { getNutrient } from '@/domain/nutrients';
import { calculateTarget } from '@/domain/targets/target';

export const VIEWED_DAY = '2027-01-07';

/** A person who turned ageYears six days before VIEWED_DAY. */
export function createDemographics(sex, ageYears, lifeStage = 'standard') {
  return { birthDate: `${2027 - ageYears}-01-01`, sex, lifeStage };
}

export function createOverride(
  nutrientId,
  amount,
  driAmount,
  updatedAt = `${VIEWED_DAY}T20:00:00.000Z`,
) {
  return { nutrientId, ...createDose(getNutrient(nutrientId), amount), driAmount, updatedAt };
}

export function getTarget(nutrientId, demographics, { dayKey = VIEWED_DAY, overrides = [] } = {}) {
  return calculateTarget(getNutrient(nutrientId), { demographics, overrides }, dayKey);
}
