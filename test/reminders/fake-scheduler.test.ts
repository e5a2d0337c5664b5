import { createFakeScheduler } from '../../dev/notifications/fake-scheduler';

const REQUEST = {
  identifier: 'daily.id',
  title: 'Iron',
  body: 'Open to enter the amount you took.',
  category: 'openOnly',
  trigger: { type: 'daily', time: '16:00' },
  timeZone: 'America/Los_Angeles',
};
const getNow = () => new Date('2027-01-07T09:41');

let scheduler;

beforeEach(async () => {
  scheduler = createFakeScheduler({ getNow });
  await scheduler.requestPermission();
  await scheduler.scheduleRequest(REQUEST);
});

test('rejects the 65th pending request', async () => {
  for (let index = 1; index < 64; index += 1) {
    await scheduler.scheduleRequest({ ...REQUEST, identifier: `daily.${index}` });
  }
  await expect(scheduler.scheduleRequest({ ...REQUEST, identifier: 'daily.64' })).rejects.toThrow(
    'maxPendingCount=64',
  );
});

test('rejects a date that is not in the future', async () => {
  const trigger = { type: 'once', fireAt: getNow().toISOString() };
  await expect(scheduler.scheduleRequest({ ...REQUEST, trigger })).rejects.toThrow(
    'not in the future',
  );
});

test('rejects an action that the category does not offer', async () => {
  scheduler.fireRequest(REQUEST.identifier);
  await expect(scheduler.pressAction(REQUEST.identifier, 'log')).rejects.toThrow('no action=log');
});

test('presents nothing without permission', () => {
  scheduler.setPermission('denied');
  scheduler.fireRequest(REQUEST.identifier);
  expect(scheduler.getState().notifications).toEqual([]);
});

test('notifies a subscriber only when the state changes', () => {
  const listener = jest.fn();
  scheduler.subscribe(listener);
  scheduler.deliverDueRequests();
  expect(listener).not.toHaveBeenCalled();
  scheduler.fireRequest(REQUEST.identifier);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('restores its state from JSON', async () => {
  scheduler.fireRequest(REQUEST.identifier);
  await scheduler.pressAction(REQUEST.identifier, 'open');
  const initialState = JSON.parse(JSON.stringify(scheduler.getState()));
  const restored = createFakeScheduler({ getNow, initialState });
  expect(await restored.listPendingRequests()).toEqual(await scheduler.listPendingRequests());
  expect(await restored.listResponses()).toMatchObject([
    { identifier: 'daily.id', action: 'open' },
  ]);
});
