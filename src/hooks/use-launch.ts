import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useAppContext } from '@/providers/app-context';
import type { DatabaseFailureReason } from '@/storage/database-error';

interface LaunchState {
  isLoaded: boolean;
  failureReason: DatabaseFailureReason | null;
  /** From the launch flag, so it is known even when the database does not open. */
  hasStoredData: boolean;
  retryLoad(): Promise<void>;
}

/** Loads the stored data on mount. */
export function useLaunch(): LaunchState {
  const { clockStore, dataStore } = useAppContext();

  useEffect(() => {
    // A headless task may have created the stores hours before the first screen mounts.
    clockStore.getState().refreshClock();
    void dataStore.getState().loadAll();
  }, [clockStore, dataStore]);

  return useStore(
    dataStore,
    useShallow((state) => ({
      isLoaded: state.isLoaded,
      failureReason: state.failureReason,
      hasStoredData: state.launchFlags.isOnboardingDone,
      retryLoad: state.loadAll,
    })),
  );
}
