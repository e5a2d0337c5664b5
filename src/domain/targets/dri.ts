import groupRecords from '@/constants/dri-groups.json';
import valueRecords from '@/constants/dri-values.json';

import type { DayKey } from '../time/days';
import { calculateAgeYears, toAgeYears } from './age';
import {
  LIFE_STAGE_MAX_AGE_YEARS,
  LIFE_STAGE_MIN_AGE_YEARS,
  type Demographics,
  type LifeStage,
  type Sex,
} from './profile';

/** Both age bounds are inclusive. ageMaxYears is Infinity for the oldest group. */
export interface DriGroup {
  groupId: string;
  sex: Sex;
  lifeStage: LifeStage;
  ageMinYears: number;
  ageMaxYears: number;
}

interface DriValues {
  rda: number | null;
  ai: number | null;
  /** null means that no limit has been set. */
  ul: number | null;
}

export interface DriRow extends DriGroup, DriValues {
  nutrientId: string;
}

export interface Recommendation {
  amount: number;
  basis: 'rda' | 'ai';
}

const DRI_VALUES: Record<string, Record<string, DriValues>> = valueRecords;

/** One item per sex, youngest first within each sex and life stage. */
export const DRI_GROUPS: readonly DriGroup[] = groupRecords.flatMap((record) =>
  record.sexes.map((sex) => ({
    groupId: record.id,
    sex: sex as Sex,
    lifeStage: record.lifeStage as LifeStage,
    ageMinYears: toAgeYears(record.ageMinMonths),
    ageMaxYears: toAgeYears(record.ageMaxMonths ?? Infinity),
  })),
);

export function listDriGroups(sex: Sex, lifeStage: LifeStage): DriGroup[] {
  return DRI_GROUPS.filter((group) => group.sex === sex && group.lifeStage === lifeStage);
}

export function getDriGroup({ birthDate, sex, lifeStage }: Demographics, dayKey: DayKey): DriGroup {
  const ageYears = calculateAgeYears(birthDate, dayKey);
  const hasLifeStage =
    sex === 'female' && lifeStage !== 'standard' && ageYears >= LIFE_STAGE_MIN_AGE_YEARS;
  // No pregnancy or lactation group is published past 50, so the 31–50 group continues to apply.
  const lookupAge = hasLifeStage ? Math.min(ageYears, LIFE_STAGE_MAX_AGE_YEARS) : ageYears;
  const group = listDriGroups(sex, hasLifeStage ? lifeStage : 'standard').find(
    ({ ageMinYears, ageMaxYears }) => lookupAge >= ageMinYears && lookupAge <= ageMaxYears,
  );
  if (!group)
    throw new Error(`No DRI group for sex=${sex}, lifeStage=${lifeStage}, ageYears=${ageYears}`);
  return group;
}

export function getDriRow(nutrientId: string, group: DriGroup): DriRow {
  const values = DRI_VALUES[nutrientId]?.[group.groupId];
  if (!values) throw new Error(`No DRI row for nutrientId=${nutrientId}, groupId=${group.groupId}`);
  return { nutrientId, ...group, ...values };
}

export function getRecommendation(row: DriRow): Recommendation {
  if (row.rda !== null) return { amount: row.rda, basis: 'rda' };
  if (row.ai !== null) return { amount: row.ai, basis: 'ai' };
  throw new Error(`rda and ai are null for nutrientId=${row.nutrientId}, groupId=${row.groupId}`);
}
