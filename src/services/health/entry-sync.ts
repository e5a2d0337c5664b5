import { getDayStart, isInRange } from '@/domain/health/time-range';
import { getEarliestEditableDay } from '@/domain/intake/logging-window';
import { addDays, toDayKey } from '@/domain/time/days';
import { selectRangeDeletions, type RangeDeletion } from '@/storage/health-deletion-table';
import {
  requeueFailedEntries,
  selectPendingEntries,
  type PendingCursor,
  type PendingEntry,
} from '@/storage/health-entry-table';
import { selectScanStart, upsertScanStart } from '@/storage/health-metadata';

import { createBatchWriter } from './batch-writer';
import type { SyncPass } from './sync-pass';

export const BATCH_SIZE = 250;

// Covers a time zone change of up to 26 hours and an Undo just after midnight.
const MARGIN_DAY_COUNT = 3;

/** Returns a lower bound for the takenAt of any entry that the user can log or edit. */
function getEditableStart(now: Date): string {
  return getDayStart(addDays(getEarliestEditableDay(toDayKey(now)), -MARGIN_DAY_COUNT));
}

/** A sample written inside a queued range would be deleted with it. */
function isInQueuedRange(entry: PendingEntry, deletions: readonly RangeDeletion[]): boolean {
  return deletions.some(
    (deletion) =>
      isInRange(entry.takenAt, deletion) && deletion.nutrientIds.includes(entry.nutrientId),
  );
}

/** Returns whether every pending entry from startAt through now was visited. */
async function writeEntriesSince(pass: SyncPass, startAt: string, now: Date): Promise<boolean> {
  const { database, changes } = pass;
  const rangeDeletions = await database.runTask(selectRangeDeletions);
  const writeBatch = createBatchWriter(pass);
  const editableStart = getEditableStart(now);
  let cursor: PendingCursor = { takenAt: now.toISOString(), rowId: Number.MAX_SAFE_INTEGER };
  let isComplete = false;
  let hasUnpublishedResults = false;

  while (!isComplete && !pass.isInterrupted()) {
    const page = await database.runTask((connection) =>
      selectPendingEntries(connection, startAt, cursor, BATCH_SIZE),
    );
    const batch = page.filter(
      (entry) =>
        pass.writableNutrientIds.includes(entry.nutrientId) &&
        !isInQueuedRange(entry, rangeDeletions),
    );
    if (batch.length > 0) {
      hasUnpublishedResults = true;
      if (!(await writeBatch(batch))) break;
    }
    // Publishing reloads the screens, so batches older than the logging window share one reload.
    if (hasUnpublishedResults && cursor.takenAt >= editableStart) {
      await changes.publish(['syncState']);
      hasUnpublishedResults = false;
    }
    cursor = page[page.length - 1] ?? cursor;
    isComplete = page.length < BATCH_SIZE;
  }
  if (hasUnpublishedResults) await changes.publish(['syncState']);
  return isComplete;
}

/** Writes the pending entries that are due, newest first. Returns whether it reached the oldest. */
export async function writePendingEntries(pass: SyncPass): Promise<boolean> {
  const { database, device, writableNutrientIds } = pass;
  const now = device.getNow();
  const editableStart = getEditableStart(now);
  const scanStart = await database.runTask((connection) =>
    selectScanStart(connection, writableNutrientIds),
  );
  const startAt = scanStart < editableStart ? scanStart : editableStart;
  const isComplete = await writeEntriesSince(pass, startAt, now);
  const nextScanStart = isComplete ? editableStart : startAt;
  if (nextScanStart !== scanStart) {
    await database.runTransaction(async (connection) => {
      // An entry committed since the last page was read has not been scanned.
      if (nextScanStart > scanStart && pass.isInterrupted()) return;
      await upsertScanStart(connection, writableNutrientIds, nextScanStart);
    });
  }
  return isComplete;
}

export async function requeueAllFailedEntries({ database, changes }: SyncPass): Promise<void> {
  let totalCount = 0;
  let batchCount;
  do {
    batchCount = await database.runTransaction((connection) =>
      requeueFailedEntries(connection, BATCH_SIZE),
    );
    totalCount += batchCount;
  } while (batchCount === BATCH_SIZE);
  if (totalCount > 0) await changes.publish(['syncState']);
}
