import { createTestApp } from './fixtures';

test('onboarding can request permission before a profile exists', async () => {
  const app = await createTestApp({ permission: 'undetermined' });
  expect(await app.reminders.requestPermission()).toBe('granted');
  expect(app.dependencies.reportedErrors).toEqual([]);
});

test('launching does not prompt', async () => {
  const app = await createTestApp({ permission: 'undetermined' });
  expect(await app.reminders.getPermission()).toBe('undetermined');
});

test('saving the first reminder prompts and then schedules it', async () => {
  const app = await createTestApp({ permission: 'undetermined' });
  await app.saveReminder();
  expect(app.listRequests()).toHaveLength(1);
});

test('a reminder is saved but not scheduled when the prompt is refused', async () => {
  const app = await createTestApp({ permission: 'undetermined' });
  app.scheduler.setPromptAnswer('denied');
  await app.saveReminder();
  expect(await app.reminders.loadReminders()).toMatchObject([{ enabled: true }]);
  expect(app.listRequests()).toEqual([]);
  expect(app.dependencies.reportedErrors).toEqual([]);
});

test('reminders start once permission is granted in system settings', async () => {
  const app = await createTestApp({ permission: 'denied' });
  await app.saveReminder();
  app.scheduler.setPermission('granted');
  await app.reminders.handleAppActive();
  expect(app.listRequests()).toHaveLength(1);
});

test('a permission change is published once', async () => {
  const app = await createTestApp();
  const listener = jest.fn();
  app.context.changes.subscribe(['reminders'], listener);
  app.scheduler.setPermission('denied');
  await app.reminders.handleMinuteTick();
  await app.reminders.handleMinuteTick();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an edit without permission cancels the outdated request', async () => {
  const app = await createTestApp();
  const { id } = await app.saveReminder();
  app.scheduler.setPermission('denied');
  await app.saveReminder({ time: '17:50' }, id);
  expect(app.listRequests()).toEqual([]);
});
