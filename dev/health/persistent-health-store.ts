import { get, set } from 'idb-keyval';

import { loadSavedState, saveState } from '../saved-state';
import { createMemoryHealthState, type MemoryHealthState } from './memory-health-state';
import { createMemoryHealthStore, type MemoryHealthStore } from './memory-health-store';

const STATE_KEY = 'healthStore';
// A save copies every sample, so the pause after it grows with its duration.
const PAUSE_TO_SAVE_RATIO = 5;

/** Keeps the stand-in over a reload. Own samples can outgrow localStorage, so they use IndexedDB. */
export function createPersistentHealthStore(onOpenSettings: () => void): MemoryHealthStore {
  const state = {
    ...createMemoryHealthState(),
    ...loadSavedState<Partial<MemoryHealthState>>(STATE_KEY),
  };
  const store = createMemoryHealthStore({ getNow: () => new Date(), state, onOpenSettings });
  const samplesLoaded = get<Partial<MemoryHealthState>>(STATE_KEY).then(
    (saved) => void Object.assign(state, saved),
  );
  let lastSave: Promise<void> = samplesLoaded;
  let isSaveQueued = false;

  async function saveOwnSamples(): Promise<void> {
    isSaveQueued = false;
    const startTime = performance.now();
    await set(STATE_KEY, {
      ownSamplesByKey: state.ownSamplesByKey,
      deletedKeys: state.deletedKeys,
    });
    await new Promise((resolve) =>
      setTimeout(resolve, (performance.now() - startTime) * PAUSE_TO_SAVE_RATIO),
    );
  }

  store.subscribe(() => {
    const { settings, externalSamples, lastSampleNumber } = state;
    saveState(STATE_KEY, { settings, externalSamples, lastSampleNumber });
    if (!isSaveQueued) lastSave = lastSave.then(saveOwnSamples);
    isSaveQueued = true;
  });

  // Every sync pass starts with getAccess, so waiting there keeps the load out of the app's launch.
  const { getAccess } = store;
  store.getAccess = (nutrientIds) => samplesLoaded.then(() => getAccess(nutrientIds));
  return store;
}
