import { NUTRIENTS, type Nutrient } from '../nutrients';
import { countDaysBetween, type DayKey } from '../time/days';
import { calculateAgeYears, getFirstDayOfAge } from './age';
import { getDriGroup, getDriRow, getRecommendation, listDriGroups, type DriGroup } from './dri';
import type { Demographics } from './profile';
import type { TargetOverride, TargetSettings } from './target';

const UPCOMING_CHANGE_DAY_COUNT = 90;

export interface DriChange {
  nutrient: Nutrient;
  previousAmount: number;
  nextAmount: number;
  /** When set, this override remains the target despite the change. */
  override: TargetOverride | null;
}

/** The first day of an age group, with the DRI values that change on it. */
export interface AgeTransition {
  dayKey: DayKey;
  ageYears: number;
  changes: DriChange[];
}

export interface LifespanValue {
  group: DriGroup;
  amount: number;
  isCurrent: boolean;
}

function getDriAmount(nutrient: Nutrient, group: DriGroup): number {
  return getRecommendation(getDriRow(nutrient.id, group)).amount;
}

function compareGroups(
  previous: DriGroup,
  next: DriGroup,
  overrides: readonly TargetOverride[],
): DriChange[] {
  return NUTRIENTS.map((nutrient) => ({
    nutrient,
    previousAmount: getDriAmount(nutrient, previous),
    nextAmount: getDriAmount(nutrient, next),
    override: overrides.find(({ nutrientId }) => nutrientId === nutrient.id) ?? null,
  })).filter((change) => change.previousAmount !== change.nextAmount);
}

export function listProfileChanges(
  settings: TargetSettings,
  edited: Demographics,
  today: DayKey,
): DriChange[] {
  const currentGroup = getDriGroup(settings.demographics, today);
  return compareGroups(currentGroup, getDriGroup(edited, today), settings.overrides);
}

/** Lists the later age groups, each compared with the group that applies on fromDay. */
function listAgeTransitions(
  { demographics, overrides }: TargetSettings,
  fromDay: DayKey,
): AgeTransition[] {
  const currentAgeYears = calculateAgeYears(demographics.birthDate, fromDay);
  const currentGroup = getDriGroup(demographics, fromDay);
  return listDriGroups(demographics.sex, 'standard')
    .filter((group) => group.ageMinYears > currentAgeYears)
    .map(({ ageMinYears }) => {
      const dayKey = getFirstDayOfAge(demographics.birthDate, ageMinYears);
      const changes = compareGroups(currentGroup, getDriGroup(demographics, dayKey), overrides);
      return { dayKey, ageYears: ageMinYears, changes };
    });
}

function findFirstTransition(
  transitions: AgeTransition[],
  isRelevant: (change: DriChange) => boolean,
): AgeTransition | null {
  const relevantTransitions = transitions.map((transition) => ({
    ...transition,
    changes: transition.changes.filter(isRelevant),
  }));
  return relevantTransitions.find(({ changes }) => changes.length > 0) ?? null;
}

/** Finds the first birthday within 90 days that changes a target without an override. */
export function findUpcomingTransition(
  settings: TargetSettings,
  today: DayKey,
): AgeTransition | null {
  const upcomingTransitions = listAgeTransitions(settings, today).filter(
    ({ dayKey }) => countDaysBetween(today, dayKey) <= UPCOMING_CHANGE_DAY_COUNT,
  );
  return findFirstTransition(upcomingTransitions, (change) => change.override === null);
}

/** Finds the next birthday that changes the DRI value of nutrient. */
export function findNextDriChange(
  nutrient: Nutrient,
  settings: TargetSettings,
  fromDay: DayKey,
): AgeTransition | null {
  return findFirstTransition(
    listAgeTransitions(settings, fromDay),
    (change) => change.nutrient.id === nutrient.id,
  );
}

/**
 * Lists the DRI value per age group. currentGroup replaces the standard group of the same ages,
 * and the infant groups are included only for an infant.
 */
export function listLifespanValues(nutrient: Nutrient, currentGroup: DriGroup): LifespanValue[] {
  const isInfant = currentGroup.ageMinYears < 1;
  return listDriGroups(currentGroup.sex, 'standard')
    .filter((group) => isInfant || group.ageMinYears >= 1)
    .map((standardGroup) => {
      const isCurrent = standardGroup.ageMinYears === currentGroup.ageMinYears;
      const group = isCurrent ? currentGroup : standardGroup;
      return { group, amount: getDriAmount(nutrient, group), isCurrent };
    });
}
