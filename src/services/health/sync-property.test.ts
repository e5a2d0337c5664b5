import * as fc from 'fast-check';

import { advanceClock, SYNC_COMMANDS } from '../../../test/health/sync-commands';
import { FULL_GRANT } from '../../../dev/health/memory-health-state';
import { createSyncSimulation } from '../../../test/health/sync-simulation';
import { SYNC_DEBOUNCE_MS } from './sync-scheduler';

// stepCount sets how far sync advances before the next command.
const commandArbitrary = fc.oneof(
  ...Object.entries(SYNC_COMMANDS).map(([name, { weight, args }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), args: fc.record(args), stepCount: fc.nat(4) }),
  })),
);

async function runCommand(simulation, { name, args, stepCount }) {
  await SYNC_COMMANDS[name].run(simulation, args);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    jest.advanceTimersByTime(SYNC_DEBOUNCE_MS);
    await simulation.runStep();
  }
}

/** Uses syncAtLaunch, because the full scan of resync would hide an entry that a pass skipped. */
function syncWithoutFaults(simulation) {
  simulation.store.updateSettings({
    grant: FULL_GRANT,
    failingOperations: [],
    rejectedNutrientIds: [],
  });
  advanceClock(simulation, 24);
  return simulation.runUntilSettled(simulation.app.health.syncAtLaunch());
}

function formatSamples(items) {
  return items
    .map(
      ({ syncKey, nutrientId, amount, takenAt }) => `${syncKey} ${nutrientId} ${amount} ${takenAt}`,
    )
    .sort();
}

async function assertSyncedEntriesHaveSamples({ app, store }) {
  const entries = (await app.loadEntries()).filter(({ syncState }) => syncState === 'synced');
  expect(formatSamples(store.listOwnSamples())).toEqual(
    expect.arrayContaining(formatSamples(entries)),
  );
}

async function assertStoreMatchesDatabase({ app, store, keptSyncKeys, dependencies }) {
  const entries = (await app.loadEntries()).filter(({ nutrientId }) => nutrientId !== 'fluoride');
  const samples = store.listOwnSamples().filter(({ syncKey }) => !keptSyncKeys.has(syncKey));
  expect(formatSamples(samples)).toEqual(formatSamples(entries));
  expect((await app.health.loadStatus()).state).toBe('upToDate');
  expect(dependencies.reportedErrors).toEqual([]);
}

test('the store matches the database after any sequence of commands', async () => {
  jest.useFakeTimers();
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const simulation = await createSyncSimulation();
      try {
        for (const command of commands) {
          await runCommand(simulation, command);
          await assertSyncedEntriesHaveSamples(simulation);
        }
        await syncWithoutFaults(simulation);
        await assertStoreMatchesDatabase(simulation);
      } finally {
        jest.clearAllTimers();
        simulation.dependencies.connection.dispose();
      }
    }),
    { seed: 20270107, numRuns: 500 },
  );
});
