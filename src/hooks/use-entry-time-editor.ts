import { useState } from 'react';

import type { EntryTime } from '@/domain/intake/entry';
import { createEntryTime } from '@/domain/intake/logging-window';
import type { DayKey } from '@/domain/time/days';
import { createTimeDraft, parseTimeDraft, type TimeDraft } from '@/domain/time/time-draft';
import { toTimeOfDay } from '@/domain/time/time-of-day';

import { useLocale } from './use-clock';

export interface EntryTimeEditor {
  dayKey: DayKey;
  timeDraft: TimeDraft;
  isValid: boolean;
  /** undefined while the day and time are as stored, so that saving leaves both untouched. */
  editedTime: EntryTime | undefined;
  setDayKey(dayKey: DayKey): void;
  setTimeDraft(draft: TimeDraft): void;
}

export function useEntryTimeEditor(stored: EntryTime): EntryTimeEditor {
  const locale = useLocale();
  const [storedTime] = useState(toTimeOfDay(new Date(stored.takenAt)));
  const [dayKey, setDayKey] = useState(stored.dayKey);
  const [timeDraft, setTimeDraft] = useState(createTimeDraft(storedTime, locale));
  const time = parseTimeDraft(timeDraft);
  const isEdited = time.isValid && (dayKey !== stored.dayKey || time.value !== storedTime);
  const editedTime = isEdited ? createEntryTime(dayKey, time.value) : undefined;
  return { dayKey, timeDraft, isValid: time.isValid, editedTime, setDayKey, setTimeDraft };
}
