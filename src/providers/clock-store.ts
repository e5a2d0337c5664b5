import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LocaleSettings } from '@/domain/locale';
import { toDayKey, type DayKey } from '@/domain/time/days';
import { trackTimeZone } from '@/domain/time/time-zone';
import type { Device } from '@/services/ports/device';

interface ClockState {
  now: Date;
  today: DayKey;
  timeZone: string;
  locale: LocaleSettings;
  refreshClock(): void;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore(device: Device): ClockStore {
  function readClock(): Omit<ClockState, 'refreshClock'> {
    const timeZone = device.getTimeZone();
    trackTimeZone(timeZone);
    const now = device.getNow();
    return {
      now,
      today: toDayKey(now),
      timeZone,
      locale: device.getLocale(),
    };
  }

  return createStore((set) => ({
    ...readClock(),
    refreshClock: () =>
      set((previous) => {
        const next = readClock();
        // A new locale object re-renders all formatted text, which a new time zone also requires.
        const isFormatUnchanged =
          next.timeZone === previous.timeZone && shallow(next.locale, previous.locale);
        return isFormatUnchanged ? { ...next, locale: previous.locale } : next;
      }),
  }));
}
