import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';

import { getExpectedType, GRAMS_PER_UNIT } from '../../test/health/expected-types';
import { describeStoreContract, IRON_SAMPLE, NOW } from '../../test/health/store-contract';
import { createMemoryHealthState, FULL_GRANT, NO_GRANT } from './memory-health-state';
import { createMemoryHealthStore } from './memory-health-store';

const getNow = () => NOW;

describeStoreContract(() => {
  const store = createMemoryHealthStore({ getNow });
  return {
    store,
    refusePrompt: () => store.updateSettings({ promptResponse: NO_GRANT }),
    getNativeNames: ({ nutrientId, unit }) => ({ type: nutrientId, unit }),
    addExternalSample(nutrientId, grams, takenAt) {
      const amount = grams / GRAMS_PER_UNIT[getExpectedType(nutrientId).unit];
      store.addExternalSample({ nutrientId, amount, takenAt, sourceName: 'Cronometer' });
    },
    listStoredSamples: () =>
      store.listOwnSamples().map(({ nutrientId, unit, amount, takenAt }) => ({
        type: nutrientId,
        unit,
        grams: amount * GRAMS_PER_UNIT[unit],
        takenAt,
      })),
  };
});

describe('memory health store', () => {
  let state;
  let store;

  beforeEach(() => {
    jest.useFakeTimers();
    state = createMemoryHealthState({ grant: FULL_GRANT });
    store = createMemoryHealthStore({ getNow, state });
  });

  test('rejects a sample in the future', async () => {
    const sample = { ...IRON_SAMPLE, takenAt: '2027-01-09T00:00:00.001Z' };
    await expect(store.writeSample(sample)).rejects.toMatchObject({ reason: 'rejected' });
  });

  test('ignores a write that reuses a deleted syncKey', async () => {
    await store.writeSample(IRON_SAMPLE);
    await store.deleteSample(IRON_SAMPLE);
    await store.writeSample({ ...IRON_SAMPLE, syncVersion: 2 });
    expect(store.listOwnSamples()).toEqual([]);
  });

  test('applies a write only after delayMs', async () => {
    store.updateSettings({ delayMs: 1000 });
    void store.writeSample(IRON_SAMPLE);
    await jest.advanceTimersByTimeAsync(999);
    expect(store.listOwnSamples()).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(store.listOwnSamples()).toHaveLength(1);
  });

  test('notifies a subscriber once per batch', async () => {
    const listener = jest.fn();
    store.subscribe(listener);
    await store.writeSampleBatch([IRON_SAMPLE, { ...IRON_SAMPLE, syncKey: 'key-2' }]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps samples and grants through a JSON round trip of its state', async () => {
    await store.writeSample(IRON_SAMPLE);
    const reloaded = createMemoryHealthStore({ getNow, state: JSON.parse(JSON.stringify(state)) });
    expect(reloaded.listOwnSamples()).toMatchObject([IRON_SAMPLE]);
    expect(await reloaded.getAccess(HEALTH_NUTRIENT_IDS)).toMatchObject({ readAccess: 'granted' });
  });
});
