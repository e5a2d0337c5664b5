import { createSampleBackup } from '../../dev/sample-data/sample-backup';
import { createGrantWithout, createSyncFixture } from '../../test/health/sync-fixture';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSyncFixture();
  await app.backup.restoreBackup(createSampleBackup({ entryCount: 100 }, app.device.getNow()));
  await app.health.waitUntilIdle();
});

test('every table is empty afterwards', async () => {
  await app.deletion.deleteAllData({ removesSamples: false });
  await app.health.waitUntilIdle();

  const { connection } = app.dependencies;
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = await Promise.all(
    tables.map(({ name }) => connection.getAllAsync(`SELECT * FROM ${name}`)),
  );
  expect(rowsByTable).toEqual(Array(12).fill([]));
});

test('the database file holds no readable row afterwards', async () => {
  const readFileText = () =>
    Buffer.from(app.dependencies.connection.exportFile()).toString('latin1');
  const storedValues = /Daily multi|1996-03-14|vitamin-c/;
  expect(storedValues.test(readFileText())).toBe(true);
  await app.deletion.deleteAllData({ removesSamples: false });
  expect(storedValues.test(readFileText())).toBe(false);
});

test('every flag is removed', async () => {
  await app.launchFlags.saveFlags(await app.profile.loadProfile());
  await app.deletion.deleteAllData({ removesSamples: false });
  expect([...app.dependencies.flags.values]).toEqual([]);
});

describe('when the iron samples cannot be removed', () => {
  beforeEach(() => app.store.updateSettings({ grant: createGrantWithout('iron') }));

  test('the local data is kept', async () => {
    expect(await app.deletion.deleteAllData({ removesSamples: true })).toMatchObject({
      status: 'samplesRemain',
    });
    expect(await app.loadEntries()).toHaveLength(100);
  });

  test('deleting anyway also removes the samples that sync wrote again in the meantime', async () => {
    await app.deletion.deleteAllData({ removesSamples: true });
    await app.health.waitUntilIdle();
    await app.deletion.deleteAllData({ removesSamples: true, acceptsRemainingSamples: true });
    expect(new Set(app.store.listOwnSamples().map(({ nutrientId }) => nutrientId))).toEqual(
      new Set(['iron']),
    );
  });
});
