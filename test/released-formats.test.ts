import { readFileSync } from 'node:fs';

import { createAppServices } from './app-services';
import { createCoreDependencies } from './core-dependencies';

// The fixtures hold the same data in each released format. They are never regenerated.

async function openDatabaseFixture(fileName) {
  const fileBytes = readFileSync(`test/fixtures/${fileName}`);
  return createAppServices(await createCoreDependencies({ fileBytes }));
}

async function restoreBackupFixture(fileName) {
  const app = createAppServices(await createCoreDependencies());
  await app.restoreBackupText(readFileSync(`test/fixtures/${fileName}`, 'utf8'));
  return app;
}

describe.each([
  ['database-v1.sqlite', openDatabaseFixture],
  ['backup-v1.json', restoreBackupFixture],
])('%s', (fileName, openFixture) => {
  let app;

  beforeAll(async () => {
    app = await openFixture(fileName);
  });

  test('keeps the profile', async () => {
    expect(await app.profile.loadProfile()).toMatchObject({
      birthDate: '1996-03-14',
      sex: 'female',
      lifeStage: 'pregnancy',
      theme: 'dark',
    });
  });

  test('keeps the override', async () => {
    expect(await app.profile.loadOverrides()).toMatchObject([
      { nutrientId: 'vitamin-d', amount: 50, typedAmount: 2000, typedUnit: 'IU', driAmount: 15 },
    ]);
  });

  test('keeps the supplement', async () => {
    const ingredients = [
      { nutrientId: 'zinc', amountPerServing: 11 },
      { nutrientId: 'magnesium', amountPerServing: 100 },
    ];
    expect(await app.supplements.loadSupplements()).toMatchObject([
      { name: 'Zinc + magnesium', servingsPerLog: 2, ingredients },
    ]);
  });

  test('keeps the entries', async () => {
    expect((await app.intake.loadRecords('2027-01-06', '2027-01-07')).entries).toMatchObject([
      {
        nutrientId: 'iron',
        amount: 32.5,
        supplementName: 'Eisen für unterwegs',
        supplementId: null,
      },
      { nutrientId: 'zinc', amount: 22, dayKey: '2027-01-06', takenAt: '2027-01-07T05:30:00.000Z' },
      { nutrientId: 'magnesium', amount: 200, supplementName: 'Zinc + magnesium' },
      { nutrientId: 'vitamin-a', amount: 7500, typedUnit: 'IU', form: 'beta-carotene' },
    ]);
  });

  test('keeps the reminders', async () => {
    expect(await app.reminders.loadReminders()).toMatchObject([
      { targetId: 'iron', amount: 18, kind: 'weekly', weekdays: [1, 3, 5], time: '13:00' },
      { targetType: 'supplement', kind: 'daily', time: '21:30', enabled: true },
    ]);
  });
});
