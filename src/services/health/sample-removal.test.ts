import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';
import { createEntryTime } from '@/domain/intake/logging-window';

import { FULL_GRANT, NO_GRANT } from '../../../dev/health/memory-health-state';
import { createCoreDependencies, FEMALE_AGED_30, TODAY } from '../../../test/core-dependencies';
import {
  createGrantWithout,
  createSyncApp,
  createSyncFixture,
  holdNextCall,
} from '../../../test/health/sync-fixture';
import { HealthStoreError } from '../ports/health-store';

let app;
let health;
let store;
let backupText;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSyncFixture();
  ({ health, store } = app);
  await app.logEntry('iron', 18, '07:00');
  await app.logEntry('zinc', 5, '08:00');
  await health.waitUntilIdle();
  backupText = await app.exportBackupText();
});

const removeAllSamples = () => health.runWithSyncPaused((sync) => sync.removeAllSamples());
const wipeKeepingSamples = () => app.deletion.deleteAllData({ removesSamples: false });
const listSampleNutrientIds = () =>
  store
    .listOwnSamples()
    .map(({ nutrientId }) => nutrientId)
    .sort();

describe('removeAllSamples', () => {
  test('also removes samples that the database does not know', async () => {
    await wipeKeepingSamples();
    expect(await removeAllSamples()).toEqual({ remainingNutrientIds: [], remainingSampleCount: 0 });
    expect(store.listOwnSamples()).toEqual([]);
  });

  test('reports the samples of a denied nutrient', async () => {
    store.updateSettings({ grant: createGrantWithout('iron') });
    expect(await removeAllSamples()).toEqual({
      remainingNutrientIds: ['iron'],
      remainingSampleCount: 1,
    });
  });

  test('reports the same samples on a second failed attempt', async () => {
    store.updateSettings({ failingOperations: ['delete'] });
    await removeAllSamples();
    expect(await removeAllSamples()).toEqual({
      remainingNutrientIds: HEALTH_NUTRIENT_IDS,
      remainingSampleCount: 2,
    });
  });

  test('writes months-old entries again when no wipe follows', async () => {
    app.dependencies.setNow('2027-06-01T09:00');
    await health.syncDueEntries();
    await removeAllSamples();
    await health.waitUntilIdle();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
  });

  test('writes the entries again after a crash during the deletion', async () => {
    const deletion = holdNextCall(store, 'deleteSamplesInRange');
    void removeAllSamples();
    await deletion.started;
    await createSyncApp(app.dependencies, store).health.syncAtLaunch();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
  });

  test('leaves no duplicate when the deletion fails and no wipe follows', async () => {
    store.updateSettings({ failingOperations: ['delete'] });
    await removeAllSamples();
    store.updateSettings({ failingOperations: [] });
    await health.waitUntilIdle();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
  });
});

describe('restore cleanup', () => {
  async function restoreAndSync() {
    await app.restoreBackupText(backupText);
    await health.waitUntilIdle();
  }

  test('removes the samples of replaced entries', async () => {
    await app.logEntry('calcium', 200, '09:00');
    await health.waitUntilIdle();
    await restoreAndSync();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
  });

  test('removes a sample that an unsynced edit left outside both periods', async () => {
    const { id } = await app.logEntry('calcium', 200, '01:00');
    await health.waitUntilIdle();
    await app.intake.editEntry(id, { time: createEntryTime(TODAY, '07:30') });
    await restoreAndSync();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
  });

  test('leaves one sample per entry when a backup is restored twice', async () => {
    await restoreAndSync();
    await restoreAndSync();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
  });

  test("replaces kept samples only inside the backup's period", async () => {
    await app.logEntry('biotin', 30, '06:59');
    await app.logEntry('calcium', 200, '08:01');
    await health.waitUntilIdle();
    await wipeKeepingSamples();
    await restoreAndSync();
    expect(listSampleNutrientIds()).toEqual(['biotin', 'calcium', 'iron', 'zinc']);
  });

  describe('when only the store has the weeks between an old backup and its restore', () => {
    async function logAndSync(nutrientId, dayKey) {
      app.dependencies.setNow(`${dayKey}T09:00`);
      await app.logEntry(nutrientId, 10, '08:00', dayKey);
      await health.waitUntilIdle();
    }

    beforeEach(async () => {
      await logAndSync('calcium', '2027-02-01');
      await wipeKeepingSamples();
      await restoreAndSync();
      await logAndSync('biotin', '2027-03-01');
    });

    test('keeps their samples when the replaced entries span them', async () => {
      await restoreAndSync();
      expect(listSampleNutrientIds()).toEqual(['calcium', 'iron', 'zinc']);
    });

    test('keeps their samples when the restored entries span them', async () => {
      backupText = await app.exportBackupText();
      await wipeKeepingSamples();
      await restoreAndSync();
      expect(listSampleNutrientIds()).toEqual(['biotin', 'calcium', 'iron', 'zinc']);
    });

    test('stops after one range while the store is unavailable', async () => {
      store.deleteSamplesInRange = jest
        .fn()
        .mockRejectedValue(new HealthStoreError('unavailable', 'Quota exceeded'));
      await restoreAndSync();
      expect(store.deleteSamplesInRange).toHaveBeenCalledTimes(1);
    });
  });

  test('holds writes until the range deletion succeeds', async () => {
    store.updateSettings({ failingOperations: ['delete'] });
    await restoreAndSync();
    expect(listSampleNutrientIds()).toEqual(['iron', 'zinc']);
    expect(await health.loadStatus()).toMatchObject({ state: 'failed', dueCount: 2 });
  });

  test('leaves no duplicate on a new phone that is granted access after the restore', async () => {
    store.updateSettings({ grant: NO_GRANT });
    const newApp = createSyncApp(await createCoreDependencies(), store);
    await newApp.profile.saveDemographics(FEMALE_AGED_30);
    await newApp.restoreBackupText(backupText);
    await newApp.health.waitUntilIdle();
    store.updateSettings({ grant: FULL_GRANT });
    await newApp.health.syncDueEntries();
    const expectedKeys = (await newApp.loadEntries()).map(({ syncKey }) => syncKey);
    const storedKeys = store.listOwnSamples().map(({ syncKey }) => syncKey);
    expect(storedKeys.sort()).toEqual(expectedKeys.sort());
  });
});
