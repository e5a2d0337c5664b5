import { useState } from 'react';

import type { EntryTime } from '@/domain/intake/entry';
import { createEntryTime, getDefaultEntryTime } from '@/domain/intake/logging-window';
import type { DayKey } from '@/domain/time/days';
import { createTimeDraft, parseTimeDraft, type TimeDraft } from '@/domain/time/time-draft';
import { toTimeOfDay } from '@/domain/time/time-of-day';
import { requireValid } from '@/domain/validation';

import { useLocale, useNow, useToday } from './use-clock';
import { useServices } from './use-services';

interface QuickLogTime {
  dayKey: DayKey;
  draft: TimeDraft;
  isValid: boolean;
  changeDraft(draft: TimeDraft): void;
  /** Keeps the minute tick from replacing text that the user is about to type over. */
  freezeDraft(): void;
  getEntryTime(): EntryTime;
}

/** A sheet opened for today follows the clock across midnight, until its time field is used. */
export function useQuickLogTime(initialDay: DayKey): QuickLogTime {
  const { device } = useServices();
  const today = useToday();
  const [pastDay] = useState(initialDay === today ? null : initialDay);
  const currentDraft = createTimeDraft(toTimeOfDay(useNow()), useLocale());
  const [edited, setEdited] = useState<{ dayKey: DayKey; draft: TimeDraft } | null>(null);
  const { dayKey, draft } = edited ?? { dayKey: pastDay ?? today, draft: currentDraft };
  const time = parseTimeDraft(draft);
  return {
    dayKey,
    draft,
    isValid: time.isValid,
    changeDraft: (nextDraft) => setEdited({ dayKey, draft: nextDraft }),
    freezeDraft: () => setEdited({ dayKey, draft }),
    getEntryTime: () =>
      edited
        ? createEntryTime(dayKey, requireValid(time))
        : getDefaultEntryTime(dayKey, device.getNow()),
  };
}
