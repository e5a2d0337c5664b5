import * as deletionTable from '@/storage/health-deletion-table';

import { callStore } from './store-call';
import type { SyncPass } from './sync-pass';

// Health Connect can reject the key of a sample that was never written, and no retry changes that.
export const MAX_UNACKNOWLEDGED_ATTEMPT_COUNT = 5;

export async function runRangeDeletions(pass: SyncPass): Promise<void> {
  const { database, device, healthStore, changes } = pass;
  const deletions = await database.runTask(deletionTable.selectRangeDeletions);
  let hasAttempted = false;
  for (const { nutrientIds: queuedIds, ...range } of deletions) {
    if (pass.isInterrupted()) break;
    const nutrientIds = queuedIds.filter((id) => pass.writableNutrientIds.includes(id));
    if (nutrientIds.length === 0) continue;
    const outcome = await callStore(device, () =>
      healthStore.deleteSamplesInRange(nutrientIds, range),
    );
    const clearedIds = outcome.isSuccess ? outcome.value : [];
    await database.runTransaction((connection) =>
      deletionTable.recordRangeDeletionResult(connection, { ...range, nutrientIds }, clearedIds),
    );
    hasAttempted = true;
    if (!outcome.isSuccess && outcome.reason === 'unavailable') break;
  }
  if (hasAttempted) await changes.publish(['syncState']);
}

/** Returns whether the pass should attempt the next deletion. */
async function runSampleDeletion(
  { database, device, healthStore }: SyncPass,
  { healthSampleId, attemptCount, ...reference }: deletionTable.SampleDeletion,
): Promise<boolean> {
  const outcome = await callStore(device, () => healthStore.deleteSample(reference));
  const isRejected = !outcome.isSuccess && outcome.reason === 'rejected';
  const isPresumedAbsent =
    isRejected && healthSampleId === null && attemptCount + 1 >= MAX_UNACKNOWLEDGED_ATTEMPT_COUNT;
  if (outcome.isSuccess || isPresumedAbsent) {
    await database.runTask((connection) =>
      deletionTable.dequeueSampleDeletion(connection, reference.syncKey),
    );
    return true;
  }
  await database.runTask((connection) =>
    deletionTable.recordSampleDeletionFailure(connection, reference.syncKey),
  );
  // Untried deletions come first, so a failed retry means that none of them is left.
  return isRejected && attemptCount === 0;
}

export async function runSampleDeletions(pass: SyncPass): Promise<void> {
  let hasAttempted = false;
  let shouldContinue = true;
  while (shouldContinue && !pass.isInterrupted()) {
    const deletion = await pass.database.runTask((connection) =>
      deletionTable.selectNextSampleDeletion(connection, pass.writableNutrientIds),
    );
    if (!deletion) break;
    shouldContinue = await runSampleDeletion(pass, deletion);
    hasAttempted = true;
  }
  if (hasAttempted) await pass.changes.publish(['syncState']);
}
