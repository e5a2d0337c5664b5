import { normalizeNumericText } from '../digits';
import { acceptValue, rejectValue, type Validated } from '../validation';
import { createDayKey, parseDayKey, type DateParts, type DayKey } from './days';

/** The state of a month, day and year field group. */
export type DateDraft = Record<keyof DateParts, string>;

export const EMPTY_DATE_DRAFT: DateDraft = { year: '', month: '', day: '' };

export function createDateDraft(dayKey: DayKey): DateDraft {
  const [year = '', month = '', day = ''] = dayKey.split('-');
  return { year, month, day };
}

export function isDateDraftComplete({ year, month, day }: DateDraft): boolean {
  return year.trim().length >= 4 && month.trim() !== '' && day.trim() !== '';
}

export function parseDateDraft(draft: DateDraft): Validated<DayKey> {
  const texts = [draft.year, draft.month, draft.day].map(normalizeNumericText);
  if (texts.includes('')) return rejectValue('Enter the month, day and year');
  if (!texts.every((text) => /^\d+$/.test(text))) return rejectValue('Use only digits in the date');

  const [year = 0, month = 0, day = 0] = texts.map(Number);
  if (year < 1000 || year > 9999) return rejectValue('Enter the year as four digits');
  if (month < 1 || month > 12) return rejectValue('The month must be from 1 to 12');
  const hasExtraDigit = texts.slice(1).some((text) => text.length > 2);
  if (hasExtraDigit) return rejectValue('Use at most two digits for the month and the day');
  if (day < 1) return rejectValue('The day must be 1 or later');

  const dayCount = parseDayKey(createDayKey({ year, month: month + 1, day: 0 })).day;
  if (day > dayCount) return rejectValue(`That month has only ${dayCount} days`);
  return acceptValue(createDayKey({ year, month, day }));
}
