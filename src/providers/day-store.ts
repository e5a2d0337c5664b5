import { createStore, type StoreApi } from 'zustand';

import type { IntakeRecords } from '@/domain/intake/entry';
import { clampToLoggingWindow } from '@/domain/intake/logging-window';
import { addDays, type DayKey } from '@/domain/time/days';
import type { Services } from '@/services/create-services';

import type { ClockStore } from './clock-store';

interface DayState {
  /** Changes together with records, so totals never appear under another day's heading. */
  viewedDay: DayKey;
  records: IntakeRecords;
  reloadDay(): Promise<void>;
  stepDay(dayCount: number): Promise<void>;
  selectToday(): Promise<void>;
}

export type DayStore = StoreApi<DayState>;

export function createDayStore({ intake }: Services, clockStore: ClockStore): DayStore {
  /** null follows today across midnight and time zone changes. */
  let selectedDay: DayKey | null = null;

  function moveSelection(dayOffset: number): DayKey {
    const { today } = clockStore.getState();
    const dayKey = clampToLoggingWindow(addDays(selectedDay ?? today, dayOffset), today);
    selectedDay = dayKey === today ? null : dayKey;
    return dayKey;
  }

  return createStore((set) => {
    // The database queue answers in call order, so the last request sets the final state.
    async function stepDay(dayCount: number): Promise<void> {
      const viewedDay = moveSelection(dayCount);
      set({ viewedDay, records: await intake.loadRecords(viewedDay, viewedDay) });
    }

    return {
      viewedDay: clockStore.getState().today,
      records: { entries: [], externalIntakes: [] },
      stepDay,
      reloadDay: () => stepDay(0),
      selectToday() {
        selectedDay = null;
        return stepDay(0);
      },
    };
  });
}
