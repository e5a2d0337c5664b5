import type { Dose } from '../amounts/dose';
import {
  createDoseDraft,
  createEmptyDoseDraft,
  parseDoseDraft,
  type DoseDraft,
} from '../amounts/dose-draft';
import type { LocaleSettings } from '../locale';
import { getNutrient } from '../nutrients';
import type { Supplement } from '../supplements/supplement';
import { createDateDraft, parseDateDraft, type DateDraft } from '../time/date-draft';
import { addDays, toDayKey } from '../time/days';
import { createTimeDraft, parseTimeDraft, type TimeDraft } from '../time/time-draft';
import { toTimeOfDay } from '../time/time-of-day';
import { acceptValue, getValidationMessage, rejectValue, type Validated } from '../validation';
import {
  getReminderDose,
  type Reminder,
  type ReminderInput,
  type ReminderTarget,
} from './reminder';
import {
  findPastDateError,
  findPastTimeError,
  findTargetError,
  findWeekdaysError,
} from './reminder-validation';

const DEFAULT_TIME = '08:00';

/** The state of the reminder editor. weekdays and date keep their values while kind hides them. */
export interface ReminderDraft {
  target: ReminderTarget | null;
  /** null unless target is a nutrient. Empty text means no amount. */
  dose: DoseDraft | null;
  kind: Reminder['kind'];
  weekdays: number[];
  time: TimeDraft;
  date: DateDraft;
}

export interface ParsedReminderDraft {
  /** null when any field has an error. */
  input: ReminderInput | null;
  errors: Record<Exclude<keyof ReminderDraft, 'kind'>, string | null>;
}

function createEmptyDose(target: ReminderTarget | null): DoseDraft | null {
  if (target?.targetType !== 'nutrient') return null;
  return createEmptyDoseDraft(getNutrient(target.targetId));
}

export function createNewReminderDraft(
  target: ReminderTarget | null,
  now: Date,
  locale: LocaleSettings,
): ReminderDraft {
  const today = toDayKey(now);
  return {
    target,
    dose: createEmptyDose(target),
    kind: 'daily',
    weekdays: [],
    time: createTimeDraft(DEFAULT_TIME, locale),
    date: createDateDraft(toTimeOfDay(now) < DEFAULT_TIME ? today : addDays(today, 1)),
  };
}

export function createReminderDraft(
  reminder: Reminder,
  now: Date,
  locale: LocaleSettings,
): ReminderDraft {
  const { targetType, targetId, kind, weekdays, time, date } = reminder;
  const dose = getReminderDose(reminder);
  return {
    target: { targetType, targetId },
    dose: dose ? createDoseDraft(dose, locale) : createEmptyDose(reminder),
    kind,
    weekdays,
    time: createTimeDraft(time, locale),
    date: createDateDraft(date ?? toDayKey(now)),
  };
}

/** Clears the amount when the target changes, because its unit belongs to the old nutrient. */
export function changeDraftTarget(
  draft: ReminderDraft,
  target: ReminderTarget | null,
): ReminderDraft {
  if (target?.targetId === draft.target?.targetId) return draft;
  return { ...draft, target, dose: createEmptyDose(target) };
}

function parseOptionalDose(
  { target, dose }: ReminderDraft,
  locale: LocaleSettings,
): Validated<Dose | null> {
  if (target?.targetType !== 'nutrient' || !dose) return acceptValue(null);
  const parsed = parseDoseDraft(getNutrient(target.targetId), dose, locale);
  switch (parsed.status) {
    case 'empty':
      return acceptValue(null);
    case 'valid':
      return acceptValue(parsed.dose);
    case 'ambiguous':
      return rejectValue('Choose which amount you mean');
    case 'invalid':
      return rejectValue(parsed.message);
  }
}

export function parseReminderDraft(
  draft: ReminderDraft,
  supplements: readonly Supplement[],
  now: Date,
  locale: LocaleSettings,
): ParsedReminderDraft {
  const { target, kind, weekdays } = draft;
  const dose = parseOptionalDose(draft, locale);
  const time = parseTimeDraft(draft.time);
  const date = kind === 'once' ? parseDateDraft(draft.date) : acceptValue(null);
  const errors = {
    target: findTargetError(target, supplements),
    dose: getValidationMessage(dose),
    weekdays: kind === 'weekly' ? findWeekdaysError(weekdays) : null,
    time: getValidationMessage(time),
    date: getValidationMessage(date),
  };
  if (date.isValid && date.value !== null) {
    errors.date = findPastDateError(date.value, now);
    if (time.isValid) errors.time = findPastTimeError(date.value, time.value, now);
  }

  const hasError = Object.values(errors).some((message) => message !== null);
  if (hasError || !target || !dose.isValid || !time.isValid || !date.isValid) {
    return { input: null, errors };
  }
  return {
    input: { ...target, dose: dose.value, kind, weekdays, time: time.value, date: date.value },
    errors,
  };
}
