import type { Dose } from '../amounts/dose';
import { NUTRIENTS, type Nutrient } from '../nutrients';
import { toDayKey, type DayKey } from '../time/days';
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
  dayKey: DayKey;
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
  dayKey: DayKey,
): Target {
  const row = getDriRow(nutrient.id, group);
  const recommendation = getRecommendation(row);
  const override = overrides.find(({ nutrientId }) => nutrientId === nutrient.id) ?? null;
  return {
    nutrient,
    dayKey,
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
  const group = getDriGroup(settings.demographics, dayKey);
  return createTarget(nutrient, group, settings.overrides, dayKey);
}

export function calculateTargets(settings: TargetSettings, dayKey: DayKey): Target[] {
  const group = getDriGroup(settings.demographics, dayKey);
  return NUTRIENTS.map((nutrient) => createTarget(nutrient, group, settings.overrides, dayKey));
}

/** Returns override.driAmount if the DRI value changed after the override was saved, else null. */
export function findOutdatedDriAmount({ dayKey, override, recommendation }: Target): number | null {
  if (!override || override.driAmount === recommendation.amount) return null;
  // A dayKey before savedDay can differ because of a birthday that preceded the override.
  const savedDay = toDayKey(new Date(override.updatedAt));
  return dayKey < savedDay ? null : override.driAmount;
}
