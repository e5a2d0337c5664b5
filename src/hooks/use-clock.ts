import { useStore } from 'zustand';

import type { LocaleSettings } from '@/domain/locale';
import type { DayKey } from '@/domain/time/days';
import { useAppContext } from '@/providers/app-context';

/** Updates once a minute. */
export function useNow(): Date {
  return useStore(useAppContext().clockStore, (state) => state.now);
}

export function useToday(): DayKey {
  return useStore(useAppContext().clockStore, (state) => state.today);
}

export function useLocale(): LocaleSettings {
  return useStore(useAppContext().clockStore, (state) => state.locale);
}
