import { createContext, use } from 'react';

import type { Services } from '@/services/create-services';

import { createClockStore, type ClockStore } from './clock-store';
import { createDataStore, type DataStore } from './data-store';
import { createDayStore, type DayStore } from './day-store';
import { createSnackbarStore, type SnackbarStore } from './snackbar-store';

interface AppContextValue {
  services: Services;
  clockStore: ClockStore;
  dayStore: DayStore;
  dataStore: DataStore;
  snackbarStore: SnackbarStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function createAppContextValue(services: Services): AppContextValue {
  const clockStore = createClockStore(services.device);
  const dayStore = createDayStore(services, clockStore);
  const dataStore = createDataStore(services, clockStore, dayStore);
  return { services, clockStore, dayStore, dataStore, snackbarStore: createSnackbarStore() };
}

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}
