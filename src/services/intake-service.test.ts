import { createEntryTime, getDefaultEntryTime } from '@/domain/intake/logging-window';
import { toDayKey } from '@/domain/time/days';

import { createCoreDependencies, TODAY } from '../../test/core-dependencies';
import {
  createCoreServices,
  createNutrientDose,
  createSupplementInput,
} from '../../test/core-services';

const WINDOW_MESSAGE = 'Only today and the 10 days before it can be changed.';
const IRON = createNutrientDose('iron', 18);
const MORNING = { dayKey: TODAY, takenAt: '2027-01-07T16:00:00.000Z' };

let dependencies;
let intake;
let supplements;

beforeEach(async () => {
  dependencies = await createCoreDependencies();
  ({ intake, supplements } = createCoreServices(dependencies));
});

async function loadEntries(dayKey = TODAY) {
  return (await intake.loadRecords(dayKey, dayKey)).entries;
}

async function logNewSupplement(amounts, servingsPerLog = 1, time = MORNING) {
  const { id } = await supplements.createSupplement(
    createSupplementInput('Bottle', amounts, servingsPerLog),
  );
  return intake.logSupplement(id, time);
}

describe('logging a nutrient', () => {
  test.each([
    ['Asia/Singapore', '2027-01-06T16:30:00.000Z'],
    ['Asia/Singapore', '2027-01-07T15:30:00.000Z'],
    ['America/Los_Angeles', '2027-01-07T08:30:00.000Z'],
    ['America/Los_Angeles', '2027-01-08T07:30:00.000Z'],
  ])('stores the local day in %s at %s, 30 minutes from midnight', async (timeZone, takenAt) => {
    setTimeZone(timeZone);
    dependencies.setNow(takenAt);
    const now = new Date(takenAt);
    await intake.logNutrient(IRON, getDefaultEntryTime(toDayKey(now), now));
    expect(await loadEntries('2027-01-07')).toMatchObject([{ amount: 18, takenAt }]);
  });

  test('accepts the day 10 days back', async () => {
    await intake.logNutrient(IRON, createEntryTime('2026-12-28', '08:00'));
    expect(await loadEntries('2026-12-28')).toHaveLength(1);
  });

  test.each(['2026-12-27', '2027-01-08'])('rejects %s as outside the window', async (dayKey) => {
    await expect(intake.logNutrient(IRON, createEntryTime(dayKey, '08:00'))).rejects.toThrow(
      WINDOW_MESSAGE,
    );
  });

  test('rejects an amount of 0', async () => {
    await expect(intake.logNutrient(createNutrientDose('iron', 0), MORNING)).rejects.toThrow(
      'Enter an amount above 0',
    );
  });

  test('marks fluoride as notSupported', async () => {
    await intake.logNutrient(createNutrientDose('fluoride', 1), MORNING);
    expect(await loadEntries()).toMatchObject([{ syncState: 'notSupported' }]);
  });

  test('lists the three most recent distinct doses as they were typed', async () => {
    for (const [amount, unit] of [
      [5, 'mcg'],
      [1000, 'IU'],
      [10, 'mcg'],
      [2000, 'IU'],
      [1000, 'IU'],
    ]) {
      await intake.logNutrient(createNutrientDose('vitamin-d', amount, unit), MORNING);
    }
    expect(await intake.loadRecentDoses('vitamin-d')).toMatchObject([
      { typedAmount: 1000, typedUnit: 'IU' },
      { typedAmount: 2000, typedUnit: 'IU' },
      { typedAmount: 10, typedUnit: 'mcg' },
    ]);
  });
});

describe('logging a supplement', () => {
  test('multiplies each ingredient by servingsPerLog under one logGroupId', async () => {
    const [{ logGroupId }] = await logNewSupplement({ zinc: 11, magnesium: 100 }, 2);
    expect(logGroupId).toEqual(expect.any(String));
    expect(await loadEntries()).toMatchObject([
      { nutrientId: 'zinc', amount: 22, logGroupId },
      { nutrientId: 'magnesium', amount: 200, logGroupId },
    ]);
  });

  test('logs 32.5 mg for 0.5 servings of 65 mg', async () => {
    await logNewSupplement({ iron: 65 }, 0.5);
    expect(await loadEntries()).toMatchObject([{ amount: 32.5 }]);
  });

  test('stores no entry when the write fails at the second ingredient', async () => {
    await loadEntries();
    // FAIL, unlike ABORT, keeps the rows that the statement has already inserted.
    await dependencies.connection.execAsync(`
      CREATE TRIGGER FailMagnesium BEFORE INSERT ON IntakeEntry WHEN NEW.nutrientId = 'magnesium'
      BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);
    await expect(logNewSupplement({ zinc: 11, magnesium: 100 })).rejects.toThrow('disk is full');
    expect(await loadEntries()).toEqual([]);
  });

  test('keeps the logged amount and name after the supplement is edited and deleted', async () => {
    const [{ supplementId }] = await logNewSupplement(
      { zinc: 11 },
      1,
      createEntryTime('2027-01-06', '08:00'),
    );
    await supplements.updateSupplement(
      supplementId,
      createSupplementInput('Renamed', { zinc: 25 }),
    );
    await supplements.deleteSupplement(supplementId);
    expect(await loadEntries('2027-01-06')).toMatchObject([
      { amount: 11, supplementName: 'Bottle', supplementId: null },
    ]);
  });
});

describe('editing', () => {
  test('keeps dayKey and takenAt when only the amount changes in another time zone', async () => {
    const time = createEntryTime('2027-01-06', '23:30');
    const [{ id }] = await intake.logNutrient(IRON, time);
    setTimeZone('Asia/Singapore');
    await intake.editEntry(id, { dose: createNutrientDose('iron', 9) });
    expect(await loadEntries('2027-01-06')).toMatchObject([{ amount: 9, ...time }]);
  });

  test('rejects a move outside the window', async () => {
    const [{ id }] = await intake.logNutrient(IRON, MORNING);
    await expect(
      intake.editEntry(id, { time: createEntryTime('2026-12-27', '08:00') }),
    ).rejects.toThrow(WINDOW_MESSAGE);
  });

  test('rejects deleting an entry that has left the window', async () => {
    const [{ id }] = await intake.logNutrient(IRON, MORNING);
    dependencies.setNow('2027-01-18T00:00');
    await expect(intake.deleteEntries([id])).rejects.toThrow(WINDOW_MESSAGE);
  });

  test('removes an entry that is moved alone from its log group', async () => {
    const [zinc] = await logNewSupplement({ zinc: 11, magnesium: 100 });
    await intake.editEntry(zinc.id, { time: createEntryTime('2027-01-06', '08:00') });
    expect(await loadEntries('2027-01-06')).toMatchObject([
      { logGroupId: null, supplementName: 'Bottle' },
    ]);
  });

  test('restores a deleted entry under a new syncKey', async () => {
    const [entry] = await intake.logNutrient(IRON, MORNING);
    await intake.restoreEntries(await intake.deleteEntries([entry.id]));
    expect(await loadEntries()).toEqual([
      { ...entry, syncKey: expect.not.stringMatching(entry.syncKey) },
    ]);
  });

  test('restores an entry whose supplement was deleted in the meantime', async () => {
    const [entry] = await logNewSupplement({ zinc: 11 });
    const deletedEntries = await intake.deleteEntries([entry.id]);
    await supplements.deleteSupplement(entry.supplementId);
    await intake.restoreEntries(deletedEntries);
    expect(await loadEntries()).toMatchObject([{ amount: 11, supplementId: null }]);
  });
});
