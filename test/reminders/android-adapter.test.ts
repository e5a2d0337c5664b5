import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createExpoNotificationScheduler } from '@/native/notifications/expo-notification-scheduler';

import { createCoreDependencies, TODAY } from '../core-dependencies';
import { createReminderInput, flushPromises, selectRows, startServices } from './fixtures';
import { resetNotificationsMock } from './native-mocks';

jest.mock('react-native', () =>
  jest.requireActual('./native-mocks').createReactNativeMock('android', 34),
);
jest.mock('expo-notifications', () =>
  jest.requireActual('./native-mocks').createNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-file-system', () => ({}));

let dependencies;
let pendingInputs;
let reminders;

/** The bundle from NotificationSerializer.java, as the task receives it: content has no data. */
function toRawRequest({ identifier, content, trigger }) {
  const { title, body, categoryIdentifier, data } = content;
  const defaults = {
    subtitle: null,
    badge: null,
    sound: 'default',
    autoDismiss: true,
    sticky: false,
  };
  return {
    identifier,
    trigger,
    content: { ...defaults, title, body, categoryIdentifier, dataString: JSON.stringify(data) },
  };
}

/** The library's JavaScript adds data on every other path. */
function toMappedRequest(input) {
  const request = toRawRequest(input);
  return {
    ...request,
    content: { ...request.content, data: JSON.parse(request.content.dataString) },
  };
}

function startRuntime(afterResponses?) {
  const scheduler = createExpoNotificationScheduler(dependencies.device);
  ({ reminders } = startServices(dependencies, scheduler, afterResponses));
}

/** Returns the input that reached the library. */
async function saveReminder(overrides?) {
  const { notificationIds } = await reminders.saveReminder(createReminderInput(overrides));
  await flushPromises();
  return pendingInputs.get(notificationIds[0]);
}

function createResponse(request, actionIdentifier, deliveredAt = '2027-01-07T09:40') {
  return { actionIdentifier, notification: { request, date: new Date(deliveredAt).getTime() } };
}

function runTask(data) {
  const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask({ data, error: null, executionInfo: { eventId: 'event', taskName } });
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(async () => {
  dependencies = await createCoreDependencies();
  pendingInputs = resetNotificationsMock(Notifications, toMappedRequest);
  Platform.Version = 34;
  startRuntime();
});

afterEach(async () => {
  await flushPromises();
  expect(dependencies.reportedErrors).toEqual([]);
});

describe('scheduling', () => {
  test.each([
    ['Monday', 1, 2],
    ['Tuesday', 2, 3],
    ['Wednesday', 3, 4],
    ['Thursday', 4, 5],
    ['Friday', 5, 6],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('%s, ISO weekday %i, reaches the library as %i', async (_, isoWeekday, weekday) => {
    const { trigger } = await saveReminder({ kind: 'weekly', weekdays: [isoWeekday] });
    expect(trigger).toEqual({
      type: 'weekly',
      weekday,
      hour: 16,
      minute: 0,
      channelId: 'reminders',
    });
  });

  test('a daily reminder reaches the library as a wall-clock time', async () => {
    const { trigger } = await saveReminder({ time: '08:05' });
    expect(trigger).toEqual({ type: 'daily', hour: 8, minute: 5, channelId: 'reminders' });
  });

  test('a one-time reminder reaches the library as an instant', async () => {
    const { trigger } = await saveReminder({ kind: 'once', date: TODAY });
    expect(trigger).toEqual({
      type: 'date',
      date: new Date('2027-01-08T00:00Z'),
      channelId: 'reminders',
    });
  });

  test('only the Open button opens the app', async () => {
    await saveReminder();
    expect(Object.fromEntries(Notifications.setNotificationCategoryAsync.mock.calls)).toEqual({
      loggable: [
        { identifier: 'log', buttonTitle: 'Log', options: { opensAppToForeground: false } },
        {
          identifier: 'snooze',
          buttonTitle: 'Snooze 15 min',
          options: { opensAppToForeground: false },
        },
      ],
      openOnly: [
        { identifier: 'open', buttonTitle: 'Open', options: { opensAppToForeground: true } },
      ],
    });
  });

  test('a tick leaves an unchanged request pending', async () => {
    await saveReminder();
    await reminders.handleMinuteTick();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('a launch sets the alarm again under the same identifier', async () => {
    const input = await saveReminder();
    await reminders.handleAppActive();
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[input], [input]]);
  });
});

describe('responses', () => {
  test('the task is defined and registered under one name', () => {
    expect(Notifications.registerTaskAsync.mock.calls).toEqual([
      [TaskManager.defineTask.mock.lastCall[0]],
    ]);
  });

  test('one tap that arrives as last response, listener event and task logs once', async () => {
    const input = await saveReminder();
    const mappedResponse = createResponse(toMappedRequest(input), 'log');
    Notifications.getLastNotificationResponse.mockReturnValue(mappedResponse);
    startRuntime();
    emitResponse(mappedResponse);
    await runTask(createResponse(toRawRequest(input), 'log'));
    expect(await selectRows(dependencies, 'IntakeEntry')).toMatchObject([
      { amount: 18, dayKey: TODAY, takenAt: '2027-01-07T17:41:00.000Z' },
    ]);
  });

  test("tomorrow's occurrence logs again", async () => {
    const request = toRawRequest(await saveReminder());
    await runTask(createResponse(request, 'log'));
    dependencies.setNow('2027-01-08T09:41');
    await runTask(createResponse(request, 'log', '2027-01-08T09:40'));
    expect(await selectRows(dependencies, 'IntakeEntry')).toHaveLength(2);
  });

  test('a tap in the foreground logs through the listener alone', async () => {
    emitResponse(createResponse(toMappedRequest(await saveReminder()), 'log'));
    await flushPromises();
    expect(await selectRows(dependencies, 'IntakeEntry')).toHaveLength(1);
  });

  test.each(['log', 'snooze', 'open'])('%s dismisses the notification', async (action) => {
    const input = await saveReminder();
    const { notification } = createResponse(toMappedRequest(input), action);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([notification]);
    await runTask(createResponse(toRawRequest(input), action));
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[input.identifier]]);
  });

  test('the task awaits afterResponses, which runs after the commit', async () => {
    const input = await saveReminder();
    let syncedEntries = [];
    startRuntime(async () => {
      const entries = await selectRows(dependencies, 'IntakeEntry');
      await flushPromises();
      syncedEntries = entries;
    });
    await runTask(createResponse(toRawRequest(input), 'log'));
    expect(syncedEntries).toHaveLength(1);
  });

  test('a tap on the body that launched the app opens Quick Log', async () => {
    const request = toMappedRequest(await saveReminder({ dose: null }));
    Notifications.getLastNotificationResponse.mockReturnValue(
      createResponse(request, 'expo.modules.notifications.actions.DEFAULT'),
    );
    startRuntime();
    await flushPromises();
    const listener = jest.fn();
    reminders.subscribeToOpenRequests(listener);
    expect(listener.mock.calls).toEqual([[{ type: 'quickLog', nutrientId: 'iron' }]]);
  });
});

describe('permission', () => {
  test.each([
    ['before the first prompt', { granted: false, canAskAgain: true }, 'undetermined'],
    ['after the last refusal', { granted: false, canAskAgain: false }, 'denied'],
    ['with notifications disabled', { granted: true, canAskAgain: true }, 'denied'],
  ])('maps status=denied %s', async (_, fields, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', ...fields });
    expect(await reminders.getPermission()).toBe(expected);
  });

  test('a blocked channel counts as denied', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await reminders.getPermission()).toBe('denied');
  });

  test('the channel is created before the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });
    await reminders.requestPermission();
    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });
});

describe('exact-alarm settings', () => {
  test.each([
    [30, false],
    [31, true],
  ])('API level %i has them: %s', (apiLevel, expected) => {
    Platform.Version = apiLevel;
    startRuntime();
    expect(reminders.hasExactAlarmSettings).toBe(expected);
  });

  test('the link sends the settings intent', async () => {
    await reminders.openExactAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test("the link falls back to the app's settings", async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));
    await reminders.openExactAlarmSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
