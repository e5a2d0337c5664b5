import { normalizeNumericText } from '../digits';
import type { LocaleSettings } from '../locale';
import { acceptValue, rejectValue, type Validated } from '../validation';
import { createTimeOfDay, parseTimeOfDay, type TimeOfDay } from './time-of-day';

export type DayPeriod = 'AM' | 'PM';

/** The state of a time field. period is null on a 24-hour clock. */
export interface TimeDraft {
  text: string;
  period: DayPeriod | null;
}

// Numeric keypads have no colon, so "930", "9.30" and "9,30" are accepted too.
const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h ]?(\d{2}))?\s*(?:([ap])\.?\s?m?\.?)?$/i;

export function createTimeDraft(time: TimeOfDay, locale: LocaleSettings): TimeDraft {
  if (locale.uses24HourClock) return { text: time, period: null };
  const { hour } = parseTimeOfDay(time);
  return { text: `${hour % 12 || 12}${time.slice(2)}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** A typed AM or PM takes precedence over period, as does an hour outside 1–12. */
export function parseTimeDraft({ text, period }: TimeDraft): Validated<TimeOfDay> {
  const match = TIME_PATTERN.exec(normalizeNumericText(text));
  if (!match) return rejectValue('Enter a time such as 8:30');

  const [, hourText = '', minuteText = '0', periodLetter] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23) return rejectValue('The hour can be 23 at most');
  if (minute > 59) return rejectValue('The minutes can be 59 at most');

  const typedPeriod = periodLetter ? `${periodLetter.toUpperCase()}M` : null;
  if ((typedPeriod === 'AM' && hour > 12) || (typedPeriod === 'PM' && hour === 0)) {
    return rejectValue(`With ${typedPeriod}, use an hour from 1 to 12`);
  }
  const is24HourText = hour === 0 || hour > 12;
  const effectivePeriod = typedPeriod ?? (is24HourText ? null : period);
  if (effectivePeriod === null) return acceptValue(createTimeOfDay(hour, minute));
  return acceptValue(createTimeOfDay((hour % 12) + (effectivePeriod === 'PM' ? 12 : 0), minute));
}
