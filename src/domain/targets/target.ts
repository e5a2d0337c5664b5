import type { Dose } from '../amounts/dose';
import { NUTRIENTS, type Nutrient } from '../nutrients';
import type { DayKey } from '../time/days';
import {
  getDriGroup,
  getDriRow,
  getRecommendation,
  type DriGroup,
  type Recommendation,
} from './dri';
import type { Demographics } from './profile';
import { getUpperLimit } from './upper-limit';

export interface TargetOverride extends Dose {
  nutrientId: string;
  /** The DRI value on the day the override was saved, kept to detect a later change. */
  driAmount: number;
  updatedAt: string;
}

/** The stored inputs of every target. */
export interface TargetSettings {
  demographics: Demographics;
  overrides: readonly TargetOverride[];
}

export interface Target {
  nutrient: Nutrient;
  amount: number;
  source: 'override' | Recommendation['basis'];
  group: DriGroup;
  recommendation: Recommendation;
  override: TargetOverride | null;
  limit: Dose | null;
}

function createTarget(
  nutrient: Nutrient,
  group: DriGroup,
  overrides: readonly TargetOverride[],
): Target {
  const row = getDriRow(nutrient.id, group);
  const recommendation = getRecommendation(row);
  const override = overrides.find(({ nutrientId }) => nutrientId === nutrient.id) ?? null;
  return {
    nutrient,
    amount: override?.amount ?? recommendation.amount,
    source: override ? 'override' : recommendation.basis,
    group,
    recommendation,
    override,
    limit: getUpperLimit(nutrient, row),
  };
}

export function calculateTarget(
  nutrient: Nutrient,
  settings: TargetSettings,
  dayKey: DayKey,
): Target {
  return createTarget(nutrient, getDriGroup(settings.demographics, dayKey), settings.overrides);
}

export function calculateTargets(settings: TargetSettings, dayKey: DayKey): Target[] {
  const group = getDriGroup(settings.demographics, dayKey);
  return NUTRIENTS.map((nutrient) => createTarget(nutrient, group, settings.overrides));
}

/** Returns the DRI value at the time of the override if today's differs from it, else null. */
export function findOutdatedDriAmount({ override, recommendation }: Target): number | null {
  return override && override.driAmount !== recommendation.amount ? override.driAmount : null;
}
