import { parseDateDraft, type DateDraft } from '../time/date-draft';
import { isValidDayKey, type DayKey } from '../time/days';
import { acceptValue, rejectValue, type Validated } from '../validation';
import { calculateAgeYears } from './age';

export type Sex = 'female' | 'male';
export type LifeStage = 'standard' | 'pregnancy' | 'lactation';
export type ThemePreference = 'system' | 'light' | 'dark';

/** The profile fields that select a DRI group. */
export interface Demographics {
  birthDate: DayKey;
  sex: Sex;
  lifeStage: LifeStage;
}

export interface Profile extends Demographics {
  id: string;
  theme: ThemePreference;
  healthAuthorized: boolean;
  createdAt: string;
}

const MAX_AGE_YEARS = 120;
export const LIFE_STAGE_MIN_AGE_YEARS = 14;
export const LIFE_STAGE_MAX_AGE_YEARS = 50;

export function validateBirthDate(birthDate: DayKey, today: DayKey): Validated<DayKey> {
  if (!isValidDayKey(birthDate)) return rejectValue('That date does not exist');
  if (birthDate > today) return rejectValue('That date is in the future');
  if (calculateAgeYears(birthDate, today) > MAX_AGE_YEARS) {
    return rejectValue(`That is an age over ${MAX_AGE_YEARS}. Check the year`);
  }
  return acceptValue(birthDate);
}

export function parseBirthDate(draft: DateDraft, today: DayKey): Validated<DayKey> {
  const date = parseDateDraft(draft);
  return date.isValid ? validateBirthDate(date.value, today) : date;
}

/**
 * A female profile aged 14–50 can select a life stage. A stage that outlasted the 51st birthday
 * stays selectable while the stored birthDate and sex are unchanged.
 */
export function canSelectLifeStage(
  edited: Demographics,
  stored: Demographics | null,
  today: DayKey,
): boolean {
  if (edited.sex !== 'female') return false;
  if (stored && stored.lifeStage !== 'standard' && stored.birthDate === edited.birthDate)
    return true;
  const ageYears = calculateAgeYears(edited.birthDate, today);
  return ageYears >= LIFE_STAGE_MIN_AGE_YEARS && ageYears <= LIFE_STAGE_MAX_AGE_YEARS;
}

export function clearInapplicableLifeStage(
  edited: Demographics,
  stored: Demographics | null,
  today: DayKey,
): Demographics {
  return canSelectLifeStage(edited, stored, today) ? edited : { ...edited, lifeStage: 'standard' };
}
