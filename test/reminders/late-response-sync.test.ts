import { createNutrientDose } from '../core-services';
import { createSyncFixture } from '../health/sync-fixture';

test('a Log tap that is handled a month late still reaches the health store', async () => {
  jest.useFakeTimers();
  const { dependencies, health, reminders, scheduler, store } = await createSyncFixture();
  const {
    notificationIds: [identifier],
  } = await reminders.saveReminder({
    targetType: 'nutrient',
    targetId: 'iron',
    dose: createNutrientDose('iron', 18),
    kind: 'daily',
    weekdays: [],
    time: '08:00',
    date: null,
  });
  scheduler.fireRequest(identifier);
  await scheduler.pressAction(identifier, 'log');

  dependencies.setNow('2027-02-07T09:00');
  await health.syncAtLaunch();
  await reminders.handleAppActive();
  await health.waitUntilIdle();

  expect(store.listOwnSamples()).toMatchObject([
    { amount: 18, takenAt: '2027-01-07T17:41:00.000Z' },
  ]);
});
