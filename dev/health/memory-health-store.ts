import type { ExternalSample, OwnSample } from '@/domain/health/sample';
import { isInRange } from '@/domain/health/time-range';
import { HealthStoreError, type HealthStore } from '@/services/ports/health-store';

import {
  assertOperational,
  assertValidSample,
  assertWritable,
  canWrite,
  getAccess,
} from './memory-health-rules';
import {
  createMemoryHealthState,
  type HealthOperation,
  type MemoryHealthSettings,
  type MemoryHealthState,
  type StoredSample,
} from './memory-health-state';

export interface MemoryHealthStoreOptions {
  getNow(): Date;
  /** Mutated in place. Save it after a change, and pass it in again to simulate a restart. */
  state?: MemoryHealthState;
  onOpenSettings?(): void;
}

export interface MemoryHealthStore extends HealthStore {
  /** Returns the same object until a setting changes. */
  getSettings(): MemoryHealthSettings;
  updateSettings(changes: Partial<MemoryHealthSettings>): void;
  addExternalSample(sample: ExternalSample): void;
  clearExternalSamples(): void;
  listExternalSamples(): ExternalSample[];
  /** Linear in the number of own samples. */
  listOwnSamples(): StoredSample[];
  /** Calls listener after each change to the state. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** Where HealthKit and Health Connect differ on a write, this store applies the stricter rule. */
export function createMemoryHealthStore({
  getNow,
  state = createMemoryHealthState(),
  onOpenSettings,
}: MemoryHealthStoreOptions): MemoryHealthStore {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function updateSettings(changes: Partial<MemoryHealthSettings>): void {
    state.settings = { ...state.settings, ...changes };
    notifyListeners();
  }

  async function runOperation<Result>(
    operation: HealthOperation,
    task: () => Result,
  ): Promise<Result> {
    const { delayMs } = state.settings;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    assertOperational(state.settings, operation);
    const result = task();
    if (operation !== 'query') notifyListeners();
    return result;
  }

  function validateWrite(sample: OwnSample): void {
    assertValidSample(state.settings, sample, getNow());
    assertWritable(state.settings, sample.nutrientId);
  }

  /** Like the real stores, returns an id even when it ignores the write. */
  function upsertSample(sample: OwnSample): string {
    state.lastSampleNumber += 1;
    const id = `sample-${state.lastSampleNumber}`;
    const stored = state.ownSamplesByKey[sample.syncKey];
    const isNewer = !stored || sample.syncVersion > stored.syncVersion;
    if (isNewer && !state.deletedKeys[sample.syncKey]) {
      state.ownSamplesByKey[sample.syncKey] = { ...sample, id };
    }
    return id;
  }

  function removeSample(syncKey: string): void {
    delete state.ownSamplesByKey[syncKey];
    state.deletedKeys[syncKey] = true;
  }

  return {
    get displayName() {
      return state.settings.displayName;
    },
    getAccess: async (nutrientIds) => getAccess(state.settings, nutrientIds),
    openSettings: async () => onOpenSettings?.(),

    async requestAccess(nutrientIds) {
      if (getAccess(state.settings, nutrientIds).canRequest) {
        updateSettings({ grant: state.settings.promptResponse });
      }
      return getAccess(state.settings, nutrientIds);
    },

    writeSample: (sample) =>
      runOperation('write', () => {
        validateWrite(sample);
        return upsertSample(sample);
      }),

    writeSampleBatch: (samples) =>
      runOperation('write', () => {
        if (samples.length === 0) throw new HealthStoreError('rejected', 'samples is empty');
        samples.forEach(validateWrite);
        return samples.map(upsertSample);
      }),

    deleteSample: ({ nutrientId, syncKey }) =>
      runOperation('delete', () => {
        assertWritable(state.settings, nutrientId);
        if (state.ownSamplesByKey[syncKey]?.nutrientId === nutrientId) removeSample(syncKey);
      }),

    deleteSamplesInRange: (nutrientIds, range) =>
      runOperation('delete', () => {
        const clearedIds = nutrientIds.filter((id) => canWrite(state.settings, id));
        for (const { nutrientId, takenAt, syncKey } of Object.values(state.ownSamplesByKey)) {
          if (isInRange(takenAt, range) && clearedIds.includes(nutrientId)) removeSample(syncKey);
        }
        return clearedIds;
      }),

    querySamples: (nutrientIds, range) =>
      runOperation('query', () => {
        if (getAccess(state.settings, nutrientIds).readAccess === 'denied') {
          throw new HealthStoreError('denied', 'No read grant');
        }
        if (!state.settings.grant?.canRead) return [];
        return state.externalSamples.filter(
          ({ nutrientId, takenAt }) =>
            isInRange(takenAt, range) && nutrientIds.includes(nutrientId),
        );
      }),

    updateSettings,
    getSettings: () => state.settings,
    listOwnSamples: () => Object.values(state.ownSamplesByKey),
    listExternalSamples: () => [...state.externalSamples],

    addExternalSample(sample) {
      state.externalSamples.push({ ...sample, takenAt: new Date(sample.takenAt).toISOString() });
      notifyListeners();
    },

    clearExternalSamples() {
      state.externalSamples = [];
      notifyListeners();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
