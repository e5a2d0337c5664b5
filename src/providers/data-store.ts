import { createStore, type StoreApi } from 'zustand';

import type { Supplement } from '@/domain/supplements/supplement';
import type { TargetSettings } from '@/domain/targets/target';
import type { Services } from '@/services/create-services';
import { DEFAULT_LAUNCH_FLAGS, type LaunchFlags } from '@/services/launch-flag-service';
import { toDatabaseOpenError, type DatabaseFailureReason } from '@/storage/database-error';

import type { ClockStore } from './clock-store';
import type { DayStore } from './day-store';

interface DataState {
  isLoaded: boolean;
  /** Set when a read fails. Screens are then replaced, because their figures could be stale. */
  failureReason: DatabaseFailureReason | null;
  launchFlags: LaunchFlags;
  /** null until onboarding has stored a profile. */
  targetSettings: TargetSettings | null;
  supplements: Supplement[];
  loadAll(): Promise<void>;
}

export type DataStore = StoreApi<DataState>;

/** Loads the stored data at launch and reloads the affected part after each commit. */
export function createDataStore(
  services: Services,
  clockStore: ClockStore,
  dayStore: DayStore,
): DataStore {
  const { changes, device } = services;
  const { reloadDay, selectToday } = dayStore.getState();

  return createStore((set) => {
    async function loadLaunchFlags(): Promise<void> {
      set({
        launchFlags: await services.launchFlags.loadFlags().catch(() => DEFAULT_LAUNCH_FLAGS),
      });
    }

    async function loadProfile(): Promise<void> {
      const [profile, overrides] = await Promise.all([
        services.profile.loadProfile(),
        services.profile.loadOverrides(),
      ]);
      set({
        targetSettings: profile && { demographics: profile, overrides },
        launchFlags: profile
          ? { theme: profile.theme, isOnboardingDone: true }
          : DEFAULT_LAUNCH_FLAGS,
      });
      if (!profile) await selectToday();
      await services.launchFlags.saveFlags(profile).catch(device.reportError);
    }

    async function loadSupplements(): Promise<void> {
      set({ supplements: await services.supplements.loadSupplements() });
    }

    function recordFailure(error: unknown): void {
      const { reason } = toDatabaseOpenError(error);
      if (reason === 'unknown') device.reportError(error);
      set({ failureReason: reason });
    }

    changes.subscribe(['profile', 'overrides'], () => loadProfile().catch(recordFailure));
    changes.subscribe(['supplements'], () => loadSupplements().catch(recordFailure));
    changes.subscribe(['entries', 'externalIntakes'], () => reloadDay().catch(recordFailure));
    clockStore.subscribe((current, previous) => {
      if (current.today !== previous.today) reloadDay().catch(recordFailure);
    });

    return {
      isLoaded: false,
      failureReason: null,
      launchFlags: DEFAULT_LAUNCH_FLAGS,
      targetSettings: null,
      supplements: [],
      async loadAll() {
        await loadLaunchFlags();
        try {
          await Promise.all([loadProfile(), loadSupplements(), selectToday()]);
          set({ isLoaded: true, failureReason: null });
        } catch (error) {
          recordFailure(error);
        }
      },
    };
  });
}
