import { createDose } from '@/domain/amounts/dose';
import { getNutrient } from '@/domain/nutrients';
import { calculateTarget, findOutdatedDriAmount } from '@/domain/targets/target';
import { toDayKey } from '@/domain/time/days';

import { createCoreDependencies, FEMALE_AGED_30 } from '../../test/core-dependencies';
import { createCoreServices } from '../../test/core-services';

const PREGNANT = { ...FEMALE_AGED_30, lifeStage: 'pregnancy' };

let dependencies;
let context;
let profile;

beforeEach(async () => {
  dependencies = await createCoreDependencies();
  ({ context, profile } = createCoreServices(dependencies));
});

function saveOverride(nutrientId, typedAmount, unit?) {
  return profile.saveOverride(nutrientId, createDose(getNutrient(nutrientId), typedAmount, unit));
}

async function loadTarget(nutrientId) {
  const settings = {
    demographics: await profile.loadProfile(),
    overrides: await profile.loadOverrides(),
  };
  return calculateTarget(getNutrient(nutrientId), settings, toDayKey(dependencies.device.getNow()));
}

function rejectInserts(tableName) {
  return dependencies.connection.execAsync(
    `CREATE TRIGGER RejectInsert BEFORE INSERT ON ${tableName}
     BEGIN SELECT RAISE(ABORT, 'insert failed'); END`,
  );
}

describe('without a profile', () => {
  test('loads null', async () => {
    expect(await profile.loadProfile()).toBeNull();
  });

  test('creates a profile with default settings', async () => {
    await profile.saveDemographics(FEMALE_AGED_30);
    expect(await profile.loadProfile()).toMatchObject({
      ...FEMALE_AGED_30,
      theme: 'system',
      healthAuthorized: false,
    });
  });

  test.each([
    ['2027-01-08', 'That date is in the future'],
    ['1900-01-01', 'That is an age over 120'],
    ['1996-02-30', 'That date does not exist'],
  ])('rejects the birth date %s', async (birthDate, message) => {
    const demographics = { ...FEMALE_AGED_30, birthDate };
    await expect(profile.saveDemographics(demographics)).rejects.toThrow(message);
    expect(await profile.loadProfile()).toBeNull();
  });
});

describe('editing the profile', () => {
  beforeEach(() => profile.saveDemographics(PREGNANT));

  test('keeps the id, theme and creation time', async () => {
    await profile.saveTheme('dark');
    const { id, createdAt } = await profile.loadProfile();
    dependencies.setNow('2027-02-01T08:00');
    await profile.saveDemographics(FEMALE_AGED_30);
    expect(await profile.loadProfile()).toMatchObject({ id, createdAt, theme: 'dark' });
  });

  test.each([{ sex: 'male' }, { birthDate: '2014-01-01' }, { birthDate: '1976-01-01' }])(
    'clears the life stage after the edit %j',
    async (edit) => {
      await profile.saveDemographics({ ...PREGNANT, ...edit });
      expect(await profile.loadProfile()).toMatchObject({ ...edit, lifeStage: 'standard' });
    },
  );

  test('allows a pregnancy that is still set at 51 to become lactation', async () => {
    dependencies.setNow('2047-03-14T08:00');
    await profile.saveDemographics({ ...PREGNANT, lifeStage: 'lactation' });
    expect((await profile.loadProfile()).lifeStage).toBe('lactation');
  });

  test('keeps the stored profile when the write fails', async () => {
    await rejectInserts('Profile');
    await expect(profile.saveDemographics(FEMALE_AGED_30)).rejects.toThrow('insert failed');
    expect(await profile.loadProfile()).toMatchObject(PREGNANT);
  });
});

describe('an override', () => {
  beforeEach(() => profile.saveDemographics(FEMALE_AGED_30));

  test('above the limit is saved as typed and survives a restart', async () => {
    await saveOverride('vitamin-d', 10_000, 'IU');
    expect(await createCoreServices(dependencies).profile.loadOverrides()).toMatchObject([
      { nutrientId: 'vitamin-d', amount: 250, typedAmount: 10_000, typedUnit: 'IU', driAmount: 15 },
    ]);
  });

  test.each([{ sex: 'male' }, { birthDate: '1950-01-01' }, { lifeStage: 'pregnancy' }])(
    'survives the profile edit %j',
    async (edit) => {
      await saveOverride('iron', 32.4);
      await profile.saveDemographics({ ...FEMALE_AGED_30, ...edit });
      expect(await loadTarget('iron')).toMatchObject({ amount: 32.4, source: 'override' });
    },
  );

  test('replaces the earlier override of its nutrient', async () => {
    await saveOverride('iron', 20);
    await saveOverride('iron', 25);
    expect(await profile.loadOverrides()).toMatchObject([{ amount: 25, driAmount: 18 }]);
  });

  test('is reset without affecting another override', async () => {
    await saveOverride('iron', 20);
    await saveOverride('zinc', 12);
    await profile.resetOverride('iron');
    expect(await profile.loadOverrides()).toMatchObject([{ nutrientId: 'zinc' }]);
  });

  test('is outdated after a DRI change until it is saved again', async () => {
    await saveOverride('iron', 20);
    await profile.saveDemographics(PREGNANT);
    expect(findOutdatedDriAmount(await loadTarget('iron'))).toBe(18);
    await saveOverride('iron', 20);
    expect(findOutdatedDriAmount(await loadTarget('iron'))).toBeNull();
  });

  test.each([
    [0, 'Enter an amount above 0'],
    [100_001, 'Enter 100000 or less'],
  ])('of %d is rejected', async (amount, message) => {
    await expect(saveOverride('iron', amount)).rejects.toThrow(message);
  });

  test('stays as stored when its replacement fails', async () => {
    await saveOverride('iron', 20);
    await rejectInserts('TargetOverride');
    await expect(saveOverride('iron', 25)).rejects.toThrow('insert failed');
    expect((await loadTarget('iron')).amount).toBe(20);
  });
});

test.each([
  ['saveDemographics', 'profile', () => profile.saveDemographics(PREGNANT)],
  ['saveTheme', 'profile', () => profile.saveTheme('dark')],
  ['saveOverride', 'overrides', () => saveOverride('iron', 20)],
  ['resetOverride', 'overrides', () => profile.resetOverride('iron')],
])('%s publishes the %s topic', async (_, topic, applyChange) => {
  await profile.saveDemographics(FEMALE_AGED_30);
  const listener = jest.fn();
  context.changes.subscribe([topic], listener);
  await applyChange();
  expect(listener).toHaveBeenCalledTimes(1);
});
