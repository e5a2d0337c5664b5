import { MAX_SYNC_COUNT } from '@/domain/health/sync-status';

import { FULL_GRANT, NO_GRANT } from '../../../dev/health/memory-health-state';
import {
  createGrantWithout,
  createSyncApp,
  createSyncFixture,
  holdNextCall,
  insertPendingHistory,
} from '../../../test/health/sync-fixture';
import { MAX_REJECTED_CALL_COUNT } from './batch-writer';
import { BATCH_SIZE } from './entry-sync';

const ENTRY_COUNT = 8 * BATCH_SIZE;

beforeEach(() => {
  jest.useFakeTimers();
});

async function createBacklogFixture(settings = {}, entryCount = ENTRY_COUNT) {
  const app = await createSyncFixture({ grant: NO_GRANT });
  await insertPendingHistory(app.dependencies.connection, entryCount);
  app.store.updateSettings({ grant: FULL_GRANT, ...settings });
  return app;
}

async function countWriteCalls({ store, health }) {
  const spies = ['writeSample', 'writeSampleBatch'].map((name) => jest.spyOn(store, name));
  await health.syncDueEntries();
  return spies.flatMap((spy) => spy.mock.calls).length;
}

/** Returns the rows read and the query plan lines of a launch, a log and a status load. */
async function traceEverydayWork(grant, entryCount) {
  const { dependencies, store, health } = await createBacklogFixture({ grant }, entryCount);
  await health.syncDueEntries();
  const { connection } = dependencies;
  const reads = jest.spyOn(connection, 'getAllAsync');
  const writes = jest.spyOn(connection, 'runAsync');

  const app = createSyncApp(dependencies, store);
  await app.health.syncAtLaunch();
  await app.logEntry('zinc', 5);
  await app.health.waitUntilIdle();
  await app.health.loadStatus();

  const rows = await Promise.all(reads.mock.results.map(({ value }) => value));
  const plans = await Promise.all(
    [...reads.mock.calls, ...writes.mock.calls].map(([sql, params]) =>
      connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params),
    ),
  );
  return { rowCount: rows.flat().length, planLines: plans.flat().map(({ detail }) => detail) };
}

describe('a backlog', () => {
  test('takes one store call per batch', async () => {
    expect(await countWriteCalls(await createBacklogFixture())).toBe(ENTRY_COUNT / BATCH_SIZE);
  });

  test('is written completely, newest first', async () => {
    const { health, store, loadEntries } = await createBacklogFixture();
    await health.syncDueEntries();
    const expectedTimes = (await loadEntries())
      .map(({ takenAt }) => takenAt)
      .sort()
      .reverse();
    expect(store.listOwnSamples().map(({ takenAt }) => takenAt)).toEqual(expectedTimes);
  });

  test('yields to a new entry after the current batch', async () => {
    const { health, store, logEntry } = await createBacklogFixture();
    const write = holdNextCall(store, 'writeSampleBatch');
    const sync = health.syncDueEntries();
    await write.started;
    const { syncKey } = await logEntry('iron', 18);
    write.release();
    await sync;
    expect(store.listOwnSamples()[BATCH_SIZE]).toMatchObject({ syncKey });
  });

  test('stops after one call when the store is unavailable', async () => {
    const app = await createBacklogFixture({ failingOperations: ['write'] });
    expect(await countWriteCalls(app)).toBe(1);
  });

  test('stops at the call limit when every entry is rejected', async () => {
    const app = await createBacklogFixture({ rejectedNutrientIds: FULL_GRANT.writableNutrientIds });
    expect(await countWriteCalls(app)).toBe(MAX_REJECTED_CALL_COUNT);
  });

  test('is counted only up to MAX_SYNC_COUNT', async () => {
    const { health } = await createBacklogFixture();
    expect((await health.loadStatus()).dueCount).toBe(MAX_SYNC_COUNT);
  });
});

describe.each([
  ['full access', FULL_GRANT],
  ['access off', NO_GRANT],
  ['one nutrient denied', createGrantWithout('iron')],
])('everyday work with %s', (_, grant) => {
  test('reads the same number of rows at any history size', async () => {
    const small = await traceEverydayWork(grant, 500);
    const large = await traceEverydayWork(grant, 5000);
    expect(large.rowCount).toBe(small.rowCount);
  });

  test('never scans the entry table or the pending index', async () => {
    const { planLines } = await traceEverydayWork(grant, 500);
    const scans = planLines.filter((line) => line.startsWith('SCAN IntakeEntry'));
    expect(scans.filter((line) => !line.endsWith('IntakeEntryFailed'))).toEqual([]);
  });
});
