import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createSyncApp, createSyncFixture } from './sync-fixture';

const STEPPED_METHOD_NAMES = [
  'writeSample',
  'writeSampleBatch',
  'deleteSample',
  'deleteSamplesInRange',
];

/**
 * An app whose writes and deletions advance only through runStep(): one step applies a call to the
 * store and the next delivers its result. Commands can therefore land before, inside or after any
 * call. Requires Jest's fake timers.
 */
export async function createSyncSimulation() {
  const { dependencies, store } = await createSyncFixture();
  let queuedSteps = [];

  const waitForStep = () => new Promise((resolve) => queuedSteps.push(resolve));
  const steppedStore = { ...store };
  for (const methodName of STEPPED_METHOD_NAMES) {
    steppedStore[methodName] = async (...args) => {
      await waitForStep();
      return store[methodName](...args).finally(waitForStep);
    };
  }

  const simulation = {
    dependencies,
    store,
    app: createSyncApp(dependencies, steppedStore),
    /** The result of the last delete, for undo. */
    deletedEntries: [],
    backupText: null,
    backupEntries: null,
    /** Samples that the user chose to keep when deleting all data. */
    keptSyncKeys: new Set(),

    async runStep() {
      queuedSteps.shift()?.();
      await flushMicrotasks();
    },

    async runUntilSettled(promise) {
      let isSettled = false;
      const markSettled = () => (isSettled = true);
      promise.then(markSettled, markSettled);
      while (!isSettled) await simulation.runStep();
      return promise;
    },

    /** Simulates a crash: the call in flight never returns, whether or not it took effect. */
    async restartApp() {
      await flushMicrotasks();
      queuedSteps = [];
      jest.clearAllTimers();
      simulation.deletedEntries = [];
      simulation.app = createSyncApp(dependencies, steppedStore);
      void simulation.app.health.syncAtLaunch();
    },
  };
  return simulation;
}
