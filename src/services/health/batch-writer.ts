import type { OwnSample } from '@/domain/health/sample';
import { getNutrient } from '@/domain/nutrients';
import { updateWriteResults, type PendingEntry } from '@/storage/health-entry-table';
import { upsertLastSyncedAt } from '@/storage/health-metadata';

import { callStore } from './store-call';
import type { SyncPass } from './sync-pass';

/** Per pass. Protects Health Connect's quota when the store rejects every entry. */
export const MAX_REJECTED_CALL_COUNT = 20;

/** Writes entries and records each result. Returns false when the pass must stop writing. */
export type BatchWriter = (entries: readonly PendingEntry[]) => Promise<boolean>;

function toSample({ syncKey, syncVersion, nutrientId, amount, takenAt }: PendingEntry): OwnSample {
  return { syncKey, syncVersion, nutrientId, amount, takenAt, unit: getNutrient(nutrientId).unit };
}

export function createBatchWriter({ database, device, healthStore }: SyncPass): BatchWriter {
  let rejectedCallCount = 0;

  async function sendSamples(samples: readonly OwnSample[]): Promise<string[]> {
    const [firstSample] = samples;
    if (firstSample && samples.length === 1) return [await healthStore.writeSample(firstSample)];
    return healthStore.writeSampleBatch(samples);
  }

  /** Marks an entry failed when sampleIds has no item at its index. */
  function saveResults(entries: readonly PendingEntry[], sampleIds: string[]): Promise<void> {
    return database.runTransaction(async (connection) => {
      await updateWriteResults(
        connection,
        entries.map((entry, index) => ({ entry, healthSampleId: sampleIds[index] ?? null })),
      );
      if (sampleIds.length > 0) await upsertLastSyncedAt(connection, device.getNow());
    });
  }

  return async function writeBatch(entries): Promise<boolean> {
    if (rejectedCallCount >= MAX_REJECTED_CALL_COUNT) return false;
    const outcome = await callStore(device, () => sendSamples(entries.map(toSample)));
    if (outcome.isSuccess) {
      await saveResults(entries, outcome.value);
      return true;
    }
    // Access was revoked during the pass. The entries stay pending until it is granted again.
    if (outcome.reason === 'denied') return false;
    if (outcome.reason === 'unavailable') {
      await saveResults(entries, []);
      return false;
    }
    rejectedCallCount += 1;
    if (entries.length === 1) {
      await saveResults(entries, []);
      return true;
    }
    // One invalid entry fails its whole batch, so bisect to isolate it.
    const middleIndex = Math.ceil(entries.length / 2);
    const canContinue = await writeBatch(entries.slice(0, middleIndex));
    return canContinue && writeBatch(entries.slice(middleIndex));
  };
}
