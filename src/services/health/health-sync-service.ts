import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';
import { getSyncState, type HealthSyncStatus } from '@/domain/health/sync-status';
import { ALL_TIME } from '@/domain/health/time-range';
import { getFirstDayOfWeek } from '@/domain/intake/week';
import { toDayKey, type DayKey } from '@/domain/time/days';
import { UserError } from '@/domain/user-error';
import { hasExternalIntakes } from '@/storage/external-intake-table';
import { selectSyncCounts } from '@/storage/health-counts';
import { lowerScanStart, selectLastSyncedAt, upsertLastSyncedAt } from '@/storage/health-metadata';
import { selectProfile } from '@/storage/profile-table';

import type { HealthStore } from '../ports/health-store';
import type { ServiceContext } from '../service-context';
import { createAccessTracker } from './access-tracker';
import { runRangeDeletions, runSampleDeletions } from './deletion-sync';
import { requeueAllFailedEntries, writePendingEntries } from './entry-sync';
import { createExternalReader } from './external-reader';
import { removeAllSamples, type SampleRemovalResult } from './sample-removal';
import { callStore } from './store-call';
import { createSyncScheduler } from './sync-scheduler';

/** Operations that are safe only while sync is paused. */
export interface PausedSync {
  removeAllSamples(): Promise<SampleRemovalResult>;
}

/** Sync and refresh methods never reject: their failures appear in the status. */
export interface HealthSyncService {
  /** Like syncDueEntries, and also retries failed entries. */
  syncAtLaunch(): Promise<void>;
  /** Rechecks access, runs queued deletions and writes pending entries whose takenAt has passed. */
  syncDueEntries(): Promise<void>;
  /** Retries failed entries, scans the whole history for pending ones and repeats the last read. */
  resync(): Promise<void>;
  refreshExternalIntakes(firstDay: DayKey, lastDay: DayKey): Promise<void>;
  /** Starts any debounced work now, and resolves when no write or deletion is running or queued. */
  waitUntilIdle(): Promise<void>;
  /** Never calls the store. Changes with the topics 'syncState', 'entries' and 'externalIntakes'. */
  loadStatus(): Promise<HealthSyncStatus>;
  /** Resolves once the prompt is answered, without waiting for the sync that follows. */
  requestAccess(): Promise<HealthSyncStatus>;
  openSettings(): Promise<void>;
  /**
   * Runs task after in-flight writes and deletions finish, and discards in-flight reads. task must
   * not await a sync method, waitUntilIdle or runWithSyncPaused, which all wait for task.
   */
  runWithSyncPaused<Result>(task: (sync: PausedSync) => Promise<Result>): Promise<Result>;
}

export function createHealthSyncService(
  context: ServiceContext,
  healthStore: HealthStore,
): HealthSyncService {
  const { database, device, changes, commitChange } = context;
  const scheduler = createSyncScheduler(runPass, device.reportError);
  const accessTracker = createAccessTracker(context, healthStore);
  const reader = createExternalReader(context, healthStore, accessTracker, scheduler.isPaused);
  let isRetryRequested = false;
  let isFullScanRequested = false;

  async function runPass(isInterrupted: () => boolean): Promise<void> {
    const writableNutrientIds = await listWritableNutrientIds();
    void reader.repeatStaleRead();
    if (writableNutrientIds.length === 0 || !(await database.runTask(selectProfile))) return;

    const pass = { ...context, healthStore, writableNutrientIds, isInterrupted };
    const isRetry = isRetryRequested;
    const isFullScan = isFullScanRequested;
    isRetryRequested = false;
    isFullScanRequested = false;
    if (isRetry) await requeueAllFailedEntries(pass);
    if (isFullScan) {
      await database.runTask((connection) => lowerScanStart(connection, ALL_TIME.startAt));
    }
    await runSampleDeletions(pass);
    await runRangeDeletions(pass);
    const isComplete = await writePendingEntries(pass);
    if (isFullScan && isComplete) {
      await commitChange(['syncState'], (connection) =>
        upsertLastSyncedAt(connection, device.getNow()),
      );
    }
  }

  async function listWritableNutrientIds(): Promise<readonly string[]> {
    return (await accessTracker.checkAccess())?.writableNutrientIds ?? [];
  }

  function syncDueEntries(): Promise<void> {
    scheduler.startPass();
    return scheduler.waitUntilIdle();
  }

  function loadStatus(): Promise<HealthSyncStatus> {
    return database.runTask(async (connection) => {
      const now = device.getNow();
      const firstRecentDay = getFirstDayOfWeek(toDayKey(now));
      const facts = {
        ...(await selectSyncCounts(connection, now)),
        lastSyncedAt: await selectLastSyncedAt(connection),
        hasRecentExternalIntakes: await hasExternalIntakes(connection, firstRecentDay),
        access: accessTracker.getLastAccess(),
        hasAccessCheckFailed: accessTracker.hasCheckFailed(),
        hasReadFailed: reader.hasReadFailed(),
      };
      return { ...facts, state: getSyncState(facts), storeName: healthStore.displayName };
    });
  }

  async function openSystemScreen(open: () => Promise<unknown>): Promise<void> {
    const { isSuccess } = await callStore(device, open);
    if (!isSuccess) throw new UserError(`${healthStore.displayName} did not open. Try again.`);
  }

  const pausedSync: PausedSync = {
    removeAllSamples: async () =>
      removeAllSamples(context, healthStore, await listWritableNutrientIds()),
  };

  changes.subscribe(['entries', 'profile'], scheduler.startPassAfterDebounce);

  return {
    syncDueEntries,
    loadStatus,
    refreshExternalIntakes: reader.readDays,
    waitUntilIdle: scheduler.waitUntilIdle,
    openSettings: () => openSystemScreen(() => healthStore.openSettings()),

    syncAtLaunch() {
      isRetryRequested = true;
      return syncDueEntries();
    },

    async resync() {
      isRetryRequested = true;
      isFullScanRequested = true;
      await Promise.all([syncDueEntries(), reader.repeatLastRead()]);
    },

    async requestAccess() {
      await openSystemScreen(() => healthStore.requestAccess(HEALTH_NUTRIENT_IDS));
      await accessTracker.checkAccess();
      scheduler.startPass();
      return loadStatus();
    },

    runWithSyncPaused: (task) =>
      scheduler
        .runPaused(() => task(pausedSync).finally(reader.discardReadsInFlight))
        .finally(() => void reader.repeatLastRead()),
  };
}
