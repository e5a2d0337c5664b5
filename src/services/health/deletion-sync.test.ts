import { createSyncApp, createSyncFixture } from '../../../test/health/sync-fixture';
import { HealthStoreError } from '../ports/health-store';
import { MAX_UNACKNOWLEDGED_ATTEMPT_COUNT } from './deletion-sync';

let app;
let health;
let store;
let ironEntry;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSyncFixture();
  ({ health, store } = app);
  ironEntry = await app.logEntry('iron', 18);
  await health.waitUntilIdle();
});

function rejectDeletion({ syncKey }) {
  const { deleteSample } = store;
  store.deleteSample = async (reference) => {
    if (reference.syncKey === syncKey) throw new HealthStoreError('rejected', `syncKey=${syncKey}`);
    return deleteSample(reference);
  };
}

async function exhaustDeletionAttempts(entry) {
  rejectDeletion(entry);
  await app.intake.deleteEntries([entry.id]);
  for (let index = 0; index < MAX_UNACKNOWLEDGED_ATTEMPT_COUNT; index += 1) {
    await health.syncDueEntries();
  }
}

test('retries a failed deletion after a restart', async () => {
  store.updateSettings({ failingOperations: ['delete'] });
  await app.intake.deleteEntries([ironEntry.id]);
  await health.waitUntilIdle();
  store.updateSettings({ failingOperations: [] });
  await createSyncApp(app.dependencies, store).health.syncAtLaunch();
  expect(store.listOwnSamples()).toEqual([]);
});

test('writes entries while deletions fail, as on a locked phone', async () => {
  store.updateSettings({ failingOperations: ['delete', 'query'] });
  await app.intake.deleteEntries([ironEntry.id]);
  await app.logEntry('zinc', 5);
  await health.waitUntilIdle();
  expect(await app.loadEntries()).toMatchObject([{ syncState: 'synced' }]);
});

test('runs the other deletions when one is rejected', async () => {
  const zincEntry = await app.logEntry('zinc', 5);
  await health.waitUntilIdle();
  rejectDeletion(ironEntry);
  await app.intake.deleteEntries([ironEntry.id]);
  await app.intake.deleteEntries([zincEntry.id]);
  await health.waitUntilIdle();
  expect(store.listOwnSamples()).toMatchObject([{ nutrientId: 'iron' }]);
});

test('keeps a rejected deletion queued when its write was acknowledged', async () => {
  await exhaustDeletionAttempts(ironEntry);
  expect(await health.loadStatus()).toMatchObject({ state: 'failed', failedDeletionCount: 1 });
});

test('drops a rejected deletion when no write was acknowledged', async () => {
  await exhaustDeletionAttempts(await app.logEntry('zinc', 5));
  expect(await health.loadStatus()).toMatchObject({ state: 'upToDate', deletionCount: 0 });
});
