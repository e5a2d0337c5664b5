import { FULL_GRANT, NO_GRANT } from '../../../dev/health/memory-health-state';
import { createNutrientDose } from '../../../test/core-services';
import {
  createGrantWithout,
  createSyncApp,
  createSyncFixture,
  holdNextCall,
} from '../../../test/health/sync-fixture';
import { SYNC_DEBOUNCE_MS } from './sync-scheduler';

let app;
let health;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSyncFixture();
  ({ health, store } = app);
});

async function loadSyncStates() {
  return (await app.loadEntries()).map(({ syncState }) => syncState);
}

/** Logs 18 mg of iron and returns while its write is applied but not yet acknowledged. */
async function logWithHeldWrite() {
  const write = holdNextCall(store, 'writeSample');
  const entry = await app.logEntry('iron', 18);
  jest.advanceTimersByTime(SYNC_DEBOUNCE_MS);
  await write.started;
  return { entry, releaseWrite: write.release };
}

async function logWithFailedWrite() {
  store.updateSettings({ failingOperations: ['write'] });
  await app.logEntry('iron', 18);
  await health.waitUntilIdle();
  store.updateSettings({ failingOperations: [] });
}

describe('writing entries', () => {
  test('writes one sample and stores its id on the entry', async () => {
    const { takenAt } = await app.logEntry('iron', 18);
    await health.waitUntilIdle();
    const samples = store.listOwnSamples();
    expect(samples).toMatchObject([{ nutrientId: 'iron', amount: 18, unit: 'mg', takenAt }]);
    expect(await app.loadEntries()).toMatchObject([
      { syncState: 'synced', healthSampleId: samples[0].id },
    ]);
  });

  test('runs no query until the debounce has elapsed', async () => {
    await app.logEntry('iron', 18);
    const getAllAsync = jest.spyOn(app.dependencies.connection, 'getAllAsync');
    await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS - 1);
    expect(getAllAsync).not.toHaveBeenCalled();
  });

  test('logs while a write is in flight', async () => {
    await logWithHeldWrite();
    await app.logEntry('zinc', 5);
    expect(await loadSyncStates()).toEqual(['pending', 'pending']);
  });

  test('holds an entry for later today until its time', async () => {
    await app.logEntry('iron', 18, '20:00');
    await health.waitUntilIdle();
    expect(await loadSyncStates()).toEqual(['pending']);
    app.dependencies.setNow('2027-01-07T20:00');
    await health.syncDueEntries();
    expect(await loadSyncStates()).toEqual(['synced']);
  });

  test('leaves only the denied nutrient pending under a partial grant', async () => {
    store.updateSettings({ grant: createGrantWithout('iron') });
    await app.logEntry('iron', 18);
    await app.logEntry('zinc', 5);
    await health.waitUntilIdle();
    expect(await loadSyncStates()).toEqual(['pending', 'synced']);
  });

  test.each([
    ['access was off', NO_GRANT],
    ['its nutrient was denied', createGrantWithout('iron')],
  ])('writes a months-old entry logged while %s', async (_, grant) => {
    store.updateSettings({ grant });
    await app.logEntry('iron', 18);
    app.dependencies.setNow('2027-06-01T09:00');
    await health.syncDueEntries();
    store.updateSettings({ grant: FULL_GRANT });
    await health.syncDueEntries();
    expect(await loadSyncStates()).toEqual(['synced']);
  });
});

describe('a write in flight', () => {
  test('is replaced after an edit', async () => {
    const { entry, releaseWrite } = await logWithHeldWrite();
    await app.intake.editEntry(entry.id, { dose: createNutrientDose('iron', 9) });
    releaseWrite();
    await health.waitUntilIdle();
    expect(store.listOwnSamples()).toMatchObject([{ amount: 9 }]);
  });

  test('is deleted after an Undo', async () => {
    const { entry, releaseWrite } = await logWithHeldWrite();
    await app.intake.deleteEntries([entry.id]);
    releaseWrite();
    await health.waitUntilIdle();
    expect(store.listOwnSamples()).toEqual([]);
  });

  test('is not duplicated after a crash', async () => {
    await logWithHeldWrite();
    await createSyncApp(app.dependencies, store).health.syncAtLaunch();
    expect(store.listOwnSamples()).toHaveLength(1);
    expect(await loadSyncStates()).toEqual(['synced']);
  });
});

describe('a failed write', () => {
  test('is not retried by syncDueEntries', async () => {
    await logWithFailedWrite();
    await health.syncDueEntries();
    expect(await loadSyncStates()).toEqual(['failed']);
  });

  test.each(['syncAtLaunch', 'resync'])('is retried months later by %s', async (methodName) => {
    await logWithFailedWrite();
    app.dependencies.setNow('2027-06-01T09:00');
    await health.syncDueEntries();
    await health[methodName]();
    expect(await loadSyncStates()).toEqual(['synced']);
  });

  test('does not block the rest of its batch', async () => {
    store.updateSettings({ rejectedNutrientIds: ['zinc'] });
    for (const nutrientId of ['iron', 'zinc', 'calcium']) await app.logEntry(nutrientId, 5);
    await health.waitUntilIdle();
    expect(await loadSyncStates()).toEqual(['synced', 'failed', 'synced']);
  });
});
