import { clearAllTables, compactDatabase } from '@/storage/clear-tables';

import type { DataServiceDependencies } from './backup-service';
import { CHANGE_TOPICS } from './change-notifier';
import type { LaunchFlagService } from './launch-flag-service';
import type { ServiceContext } from './service-context';

/** With samplesRemain, no local data has been deleted, so the removal can be tried again. */
export type DeletionResult =
  { status: 'deleted' } | { status: 'samplesRemain'; sampleCount: number };

export interface DeletionOptions {
  removesSamples: boolean;
  /** Deletes the local data even when some samples cannot be removed. */
  acceptsRemainingSamples?: boolean;
}

export interface DeletionService {
  deleteAllData(options: DeletionOptions): Promise<DeletionResult>;
}

export function createDeletionService(
  { database, device, commitChange }: ServiceContext,
  { files, health, reminders }: DataServiceDependencies,
  launchFlags: LaunchFlagService,
): DeletionService {
  return {
    deleteAllData: ({ removesSamples, acceptsRemainingSamples }) =>
      health.runWithSyncPaused(async (sync) => {
        const removal = removesSamples ? await sync.removeAllSamples() : null;
        if (removal && removal.remainingNutrientIds.length > 0 && !acceptsRemainingSamples) {
          return { status: 'samplesRemain', sampleCount: removal.remainingSampleCount };
        }

        await commitChange(CHANGE_TOPICS, clearAllTables);
        // secure_delete has already zeroed the rows, so a failed cleanup step does not fail the deletion.
        const cleanupSteps = [
          launchFlags.saveFlags(null),
          reminders.resetNotifications(),
          files.deleteTemporaryFiles(),
          database.runTask(compactDatabase),
        ];
        await Promise.all(cleanupSteps.map((step) => step.catch(device.reportError)));
        return { status: 'deleted' };
      }),
  };
}
