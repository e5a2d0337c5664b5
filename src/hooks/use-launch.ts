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

export function useLaunch(): LaunchState {
  const { clockStore, dataStore } = useAppContext();

  useEffect(() => {
    // A headless task may have created the stores hours before the first screen mounts.
    clockStore.getState().refreshClock();
  }, [clockStore]);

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
