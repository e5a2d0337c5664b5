import { serializeBackup } from '@/domain/backup/backup';

import { createSampleBackup } from '../../dev/sample-data/sample-backup';
import { createAppServices } from '../../test/app-services';
import { createCoreDependencies } from '../../test/core-dependencies';

let dependencies;
let app;

const createSample = (entryCount) =>
  createSampleBackup({ entryCount }, dependencies.device.getNow());

beforeEach(async () => {
  dependencies = await createCoreDependencies();
  app = createAppServices(dependencies);
  await app.backup.restoreBackup(createSample(100));
});

test('ten years of entries survive a round trip to a new phone', async () => {
  await app.backup.restoreBackup(createSample(110_000));
  const exportedText = await app.exportBackupText();
  const newApp = createAppServices(await createCoreDependencies());
  await newApp.restoreBackupText(exportedText);

  expect(JSON.parse(exportedText).entries).toHaveLength(110_000);
  // Compared as a boolean, because a diff of 30 MB would stall the reporter.
  expect((await newApp.exportBackupText()) === exportedText).toBe(true);
});

test('the file is named after the local day', async () => {
  dependencies.setNow('2027-01-07T23:30');
  await app.backup.shareBackup();
  expect(app.files.fileName).toBe('modicum-backup-2027-01-07.json');
});

test('a restore that fails midway changes nothing', async () => {
  const expectedText = await app.exportBackupText();
  await dependencies.connection.execAsync(`
    CREATE TRIGGER FailLateInsert BEFORE INSERT ON IntakeEntry WHEN NEW.dayKey = '2027-01-07'
    BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);
  await expect(app.backup.restoreBackup(createSample(5000))).rejects.toThrow('disk is full');
  expect(await app.exportBackupText()).toBe(expectedText);
});

test('a restore reports its progress', async () => {
  const fractions = [];
  await app.restoreBackupText(serializeBackup(createSample(5000)), (fraction) =>
    fractions.push(fraction),
  );
  expect(fractions).toEqual([0.4, 0.8, 1]);
});

test('a restore on a new phone asks for permission and schedules the reminders', async () => {
  const newApp = createAppServices(await createCoreDependencies());
  await newApp.restoreBackupText(await app.exportBackupText());
  const identifiers = newApp.scheduler
    .getState()
    .pendingRequests.map(({ request }) => request.identifier);
  expect(identifiers.sort()).toEqual([
    'daily.morning',
    'weekly1.midday',
    'weekly3.midday',
    'weekly5.midday',
  ]);
});

test('a file over 100 MB is refused without being read', async () => {
  const readText = jest.fn();
  app.files.pickFile = async () => ({ sizeBytes: 100_000_001, readText });
  await expect(app.backup.pickBackup()).rejects.toThrow('That file is over 100 MB');
  expect(readText).not.toHaveBeenCalled();
});
