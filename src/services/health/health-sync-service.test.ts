import { FULL_GRANT, NO_GRANT } from '../../../dev/health/memory-health-state';
import { FEMALE_AGED_30, TODAY } from '../../../test/core-dependencies';
import {
  createGrantWithout,
  createSyncApp,
  createSyncFixture,
  holdNextCall,
} from '../../../test/health/sync-fixture';
import { CHANGE_TOPICS } from '../change-notifier';
import { HealthStoreError } from '../ports/health-store';

const EXTERNAL_SAMPLE = {
  nutrientId: 'calcium',
  amount: 300,
  takenAt: `${TODAY}T08:00`,
  sourceName: 'Cronometer',
};
const STORE_ERROR = new HealthStoreError('unavailable', 'Injected failure');

beforeEach(() => {
  jest.useFakeTimers();
});

describe('status', () => {
  test.each([
    ['upToDate', 'full access', {}],
    ['off', 'an unanswered prompt', { grant: null }],
    ['off', 'a refusal', { grant: NO_GRANT }],
    ['off', 'a refusal on HealthKit', { grant: NO_GRANT, hidesReadAccess: true }],
    ['partial', 'one nutrient denied', { grant: createGrantWithout('iron') }],
    ['partial', 'a write-only grant', { grant: { ...FULL_GRANT, canRead: false } }],
    ['partial', 'a read-only grant', { grant: { ...NO_GRANT, canRead: true } }],
    [
      'partial',
      'a read-only grant on HealthKit',
      { grant: { ...NO_GRANT, canRead: true }, hidesReadAccess: true },
    ],
    ['failed', 'a failed write', { failingOperations: ['write'] }],
    ['failed', 'a failed read', { failingOperations: ['query'] }],
    ['unavailable', 'an unsupported device', { availability: 'unavailable' }],
    ['updateRequired', 'an outdated store', { availability: 'updateRequired' }],
  ])('is %s with %s', async (expectedState, _, settings) => {
    const { health, store, logEntry } = await createSyncFixture(settings);
    store.addExternalSample(EXTERNAL_SAMPLE);
    await logEntry('zinc', 5);
    await health.waitUntilIdle();
    await health.refreshExternalIntakes(TODAY, TODAY);
    expect((await health.loadStatus()).state).toBe(expectedState);
  });

  test('is checking before the first access check', async () => {
    const { dependencies, store } = await createSyncFixture();
    expect((await createSyncApp(dependencies, store).health.loadStatus()).state).toBe('checking');
  });

  test('is failed, not off, when the access check fails', async () => {
    const { health, store } = await createSyncFixture();
    jest.spyOn(store, 'getAccess').mockRejectedValue(STORE_ERROR);
    await health.syncDueEntries();
    expect(await health.loadStatus()).toMatchObject({
      state: 'failed',
      hasAccessCheckFailed: true,
    });
  });

  test('counts due and future entries separately', async () => {
    const { health, logEntry } = await createSyncFixture();
    for (const time of ['07:00', '08:00', '20:00']) await logEntry('zinc', 5, time);
    expect(await health.loadStatus()).toMatchObject({
      state: 'waiting',
      dueCount: 2,
      futureCount: 1,
    });
  });

  test('records the time of the last write', async () => {
    const { health, logEntry } = await createSyncFixture();
    await logEntry('zinc', 5);
    await health.waitUntilIdle();
    expect((await health.loadStatus()).lastSyncedAt).toBe('2027-01-07T17:41:00.000Z');
  });

  test('records the time of a resync that had nothing to write', async () => {
    const { health } = await createSyncFixture();
    await health.resync();
    expect((await health.loadStatus()).lastSyncedAt).toBe('2027-01-07T17:41:00.000Z');
  });

  test('is published after a write', async () => {
    const { health, changes, logEntry } = await createSyncFixture();
    const listener = jest.fn();
    changes.subscribe(['syncState'], listener);
    await logEntry('zinc', 5);
    await health.waitUntilIdle();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not published by a pass without work', async () => {
    const { health, changes } = await createSyncFixture();
    const listener = jest.fn();
    changes.subscribe(CHANGE_TOPICS, listener);
    await health.syncDueEntries();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('requestAccess during onboarding', () => {
  let app;

  beforeEach(async () => {
    app = await createSyncFixture({ hasProfile: false, grant: null });
  });

  test('writes nothing to the database', async () => {
    app.store.addExternalSample(EXTERNAL_SAMPLE);
    await app.health.requestAccess();
    await app.health.refreshExternalIntakes(TODAY, TODAY);
    await app.health.resync();
    const rows = await app.dependencies.connection.getAllAsync(
      'SELECT total_changes() AS rowCount',
    );
    expect(rows).toEqual([{ rowCount: 0 }]);
  });

  test('sets healthAuthorized once the profile exists', async () => {
    await app.health.requestAccess();
    await app.profile.saveDemographics(FEMALE_AGED_30);
    await app.health.waitUntilIdle();
    expect((await app.profile.loadProfile()).healthAuthorized).toBe(true);
  });

  test('rejects with a UserError when the prompt fails', async () => {
    jest.spyOn(app.store, 'requestAccess').mockRejectedValue(STORE_ERROR);
    await expect(app.health.requestAccess()).rejects.toMatchObject({ name: 'UserError' });
  });
});

describe('runWithSyncPaused', () => {
  test('starts the task after the write in flight is recorded', async () => {
    const { health, store, logEntry, loadEntries } = await createSyncFixture();
    const write = holdNextCall(store, 'writeSample');
    await logEntry('iron', 18);
    void health.syncDueEntries();
    await write.started;
    const entries = health.runWithSyncPaused(loadEntries);
    await jest.runAllTimersAsync();
    write.release();
    expect(await entries).toMatchObject([{ syncState: 'synced' }]);
  });

  test('writes nothing while the task runs', async () => {
    const { health, store, logEntry } = await createSyncFixture();
    const samples = await health.runWithSyncPaused(async () => {
      await logEntry('iron', 18);
      await jest.runAllTimersAsync();
      return store.listOwnSamples();
    });
    expect(samples).toEqual([]);
  });

  test('resumes after the task rejects', async () => {
    const { health, store, logEntry } = await createSyncFixture();
    await logEntry('iron', 18);
    await expect(health.runWithSyncPaused(() => Promise.reject(STORE_ERROR))).rejects.toThrow();
    await health.waitUntilIdle();
    expect(store.listOwnSamples()).toHaveLength(1);
  });
});
