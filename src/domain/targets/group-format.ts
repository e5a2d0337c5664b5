import { toAgeMonths } from './age';
import type { DriGroup } from './dri';

const LIFE_STAGE_NAMES = { pregnancy: 'pregnant', lactation: 'breastfeeding' };
const FIRST_SEX_SPECIFIC_AGE_YEARS = 9;
const ADULT_AGE_YEARS = 19;

/** Examples: "19–30", "71+", and "6–11" (months) for an infant group. */
export function formatAgeRange({ ageMinYears, ageMaxYears }: DriGroup): string {
  if (ageMaxYears < 1) return `${toAgeMonths(ageMinYears)}–${toAgeMonths(ageMaxYears)}`;
  return ageMaxYears === Infinity ? `${ageMinYears}+` : `${ageMinYears}–${ageMaxYears}`;
}

/** For use mid-sentence: "women aged 19–30", "pregnant women aged 31–50". */
export function formatGroupName(group: DriGroup): string {
  const ageRange = formatAgeRange(group);
  const isFemale = group.sex === 'female';
  if (group.lifeStage !== 'standard') {
    const people = group.ageMinYears < ADULT_AGE_YEARS ? 'teens' : 'women';
    return `${LIFE_STAGE_NAMES[group.lifeStage]} ${people} aged ${ageRange}`;
  }
  if (group.ageMaxYears < 1) return `infants aged ${ageRange} months`;
  if (group.ageMinYears < FIRST_SEX_SPECIFIC_AGE_YEARS) return `children aged ${ageRange}`;
  if (group.ageMinYears < ADULT_AGE_YEARS) return `${isFemale ? 'girls' : 'boys'} aged ${ageRange}`;
  const adults = isFemale ? 'women' : 'men';
  return group.ageMaxYears === Infinity
    ? `${adults} over ${group.ageMinYears - 1}`
    : `${adults} aged ${ageRange}`;
}
