import * as Notifications from 'expo-notifications';
import { readFileSync } from 'node:fs';

import { createExpoNotificationScheduler } from '@/native/notifications/expo-notification-scheduler';

import { createCoreDependencies, TODAY } from '../core-dependencies';
import { createReminderInput, flushPromises, selectRows, startServices } from './fixtures';
import { resetNotificationsMock } from './native-mocks';

jest.mock('react-native', () =>
  jest.requireActual('./native-mocks').createReactNativeMock('ios', '26.0'),
);
jest.mock('expo-notifications', () =>
  jest.requireActual('./native-mocks').createNotificationsMock(),
);
jest.mock('expo-file-system', () => jest.requireActual('./native-mocks').createFileSystemMock());
jest.mock('expo-task-manager', () => ({}));

const SWIFT_SOURCE = readFileSync(
  'modules/modicum-app-delegate/ios/ModicumAppDelegateSubscriber.swift',
  'utf8',
);
const RESPONSE_DIRECTORY = `Documents/${/let responseDirectory = .*\("(\w+)"\)/.exec(SWIFT_SOURCE)[1]}`;
const { File, textsByPath } = jest.requireMock('expo-file-system');

let dependencies;
let pendingInputs;
let reminders;

const toEpochSeconds = (time) => new Date(time).getTime() / 1000;

/** NotificationRequestRecord from NotificationRecords.swift, which lists a date as an interval. */
function toRequestRecord({ identifier, content, trigger: { type, date, hour, minute } }) {
  const trigger =
    type === 'date'
      ? {
          class: 'UNTimeIntervalNotificationTrigger',
          type: 'timeInterval',
          repeats: false,
          seconds: (date - dependencies.device.getNow()) / 1000,
        }
      : {
          class: 'UNCalendarNotificationTrigger',
          type: 'calendar',
          repeats: true,
          dateComponents: { hour, minute },
        };
  const defaults = { subtitle: null, badge: null, attachments: [], interruptionLevel: 'active' };
  return { identifier, trigger, content: { ...defaults, ...content, sound: 'default' } };
}

/** The record that saveResponse writes in ModicumAppDelegateSubscriber.swift. */
function createResponseRecord(identifier, actionIdentifier, time = '2027-01-07T09:40:30.250') {
  return {
    identifier,
    actionIdentifier,
    deliveredAtSeconds: toEpochSeconds(time) - 20.123456,
    respondedAtSeconds: toEpochSeconds(time),
    utcOffsetSeconds: -8 * 3600,
  };
}

function writeResponseFile(fileName, record) {
  textsByPath.set(`${RESPONSE_DIRECTORY}/${fileName}`, JSON.stringify(record));
}

async function startRuntime() {
  ({ reminders } = startServices(
    dependencies,
    createExpoNotificationScheduler(dependencies.device),
  ));
  await flushPromises();
}

/** Returns the input that reached the library. */
async function saveReminder(overrides?) {
  const { notificationIds } = await reminders.saveReminder(createReminderInput(overrides));
  await flushPromises();
  return pendingInputs.get(notificationIds[0]);
}

async function emitLogResponse(input) {
  const notification = {
    request: toRequestRecord(input),
    date: toEpochSeconds('2027-01-07T09:40'),
  };
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    actionIdentifier: 'log',
    notification,
  });
  await flushPromises();
}

beforeEach(async () => {
  dependencies = await createCoreDependencies();
  pendingInputs = resetNotificationsMock(Notifications, toRequestRecord);
  textsByPath.clear();
  await startRuntime();
});

afterEach(async () => {
  await flushPromises();
  expect(dependencies.reportedErrors).toEqual([]);
});

describe('the Swift source', () => {
  test('writes the record keys that these tests use', () => {
    const keys = [...SWIFT_SOURCE.matchAll(/^ +"(\w+)": /gm)].map((match) => match[1]);
    expect(keys).toEqual(Object.keys(createResponseRecord('id', 'log')));
  });

  test('reads the userInfo values that the adapter schedules', async () => {
    const { content } = await saveReminder();
    const [{ id }] = await reminders.loadReminders();
    const keys = [...SWIFT_SOURCE.matchAll(/userInfo\["(\w+)"\]/g)].map((match) => match[1]);
    expect(keys.map((key) => content.data[key])).toEqual([`snooze.${id}`, 900]);
  });
});

describe('response files', () => {
  test('a file saved before JavaScript started is logged and deleted', async () => {
    const { identifier } = await saveReminder();
    writeResponseFile('A.json', createResponseRecord(identifier, 'log'));
    await startRuntime();
    expect(await selectRows(dependencies, 'IntakeEntry')).toMatchObject([
      { amount: 18, takenAt: '2027-01-07T17:40:30.250Z' },
    ]);
    expect(textsByPath.size).toBe(0);
  });

  test('an entry keeps the day of its tap after a time zone change', async () => {
    const { identifier } = await saveReminder();
    writeResponseFile('A.json', createResponseRecord(identifier, 'log', '2027-01-06T23:30'));
    setTimeZone('Asia/Singapore');
    await startRuntime();
    expect(await selectRows(dependencies, 'IntakeEntry')).toMatchObject([{ dayKey: '2027-01-06' }]);
  });

  test('files are handled in the order of their taps', async () => {
    const { identifier } = await saveReminder();
    writeResponseFile('A.json', createResponseRecord(identifier, 'log', '2027-01-06T16:00'));
    writeResponseFile('B.json', createResponseRecord(identifier, 'log', '2027-01-05T16:00'));
    await startRuntime();
    expect(await selectRows(dependencies, 'IntakeEntry')).toMatchObject([
      { dayKey: '2027-01-05' },
      { dayKey: '2027-01-06' },
    ]);
  });

  test('the listener starts the drain', async () => {
    const input = await saveReminder();
    writeResponseFile('A.json', createResponseRecord(input.identifier, 'log'));
    await emitLogResponse(input);
    expect(await selectRows(dependencies, 'IntakeEntry')).toHaveLength(1);
  });

  test("the listener's own payload logs nothing", async () => {
    await emitLogResponse(await saveReminder());
    expect(await selectRows(dependencies, 'IntakeEntry')).toEqual([]);
  });

  test('an invalid file is reported once and does not block the others', async () => {
    const { identifier } = await saveReminder();
    writeResponseFile('A.json', { identifier });
    writeResponseFile('B.json', createResponseRecord(identifier, 'log'));
    await reminders.handleAppActive();
    await reminders.handleAppActive();
    expect(dependencies.reportedErrors.splice(0)).toHaveLength(1);
    expect(await selectRows(dependencies, 'IntakeEntry')).toHaveLength(1);
  });

  test('a file is read again after a read error', async () => {
    const { identifier } = await saveReminder();
    writeResponseFile('A.json', createResponseRecord(identifier, 'log'));
    jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Read failed'));
    await reminders.handleAppActive();
    expect(dependencies.reportedErrors.splice(0)).toHaveLength(1);
    await reminders.handleAppActive();
    expect(await selectRows(dependencies, 'IntakeEntry')).toHaveLength(1);
  });

  test('the temporary file of an atomic write is not deleted', async () => {
    textsByPath.set(`${RESPONSE_DIRECTORY}/.dat.nosync1234`, '{');
    await reminders.handleAppActive();
    expect(textsByPath.size).toBe(1);
  });

  test('a tap on the body opens Quick Log', async () => {
    const { identifier } = await saveReminder({ dose: null });
    writeResponseFile(
      'A.json',
      createResponseRecord(identifier, 'com.apple.UNNotificationDefaultActionIdentifier'),
    );
    await startRuntime();
    const listener = jest.fn();
    reminders.subscribeToOpenRequests(listener);
    expect(listener.mock.calls).toEqual([[{ type: 'quickLog', nutrientId: 'iron' }]]);
  });
});

describe('scheduling', () => {
  test('a launch replaces the natively scheduled snooze without cancelling it', async () => {
    const { identifier, content } = await saveReminder();
    const { snoozeIdentifier } = content.data;
    const date = new Date('2027-01-07T09:55:30.250');
    writeResponseFile('A.json', createResponseRecord(identifier, 'snooze'));
    pendingInputs.set(snoozeIdentifier, {
      identifier: snoozeIdentifier,
      content,
      trigger: { type: 'date', date },
    });
    await reminders.handleAppActive();
    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    expect([...pendingInputs.values()]).toMatchObject([
      { identifier },
      { identifier: snoozeIdentifier, trigger: { date } },
    ]);
  });

  test('a launch recognises a one-time request that is listed as an interval', async () => {
    await saveReminder({ kind: 'once', date: TODAY });
    await reminders.handleAppActive();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("a presented notification's date is read as seconds", async () => {
    const request = toRequestRecord(await saveReminder());
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request, date: 1799366400.5 },
    ]);
    const scheduler = createExpoNotificationScheduler(dependencies.device);
    expect(await scheduler.listPresentedNotifications()).toMatchObject([
      { deliveredAt: '2027-01-08T00:00:00.500Z' },
    ]);
  });

  test('a notification is presented in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test('no background task is registered', () => {
    expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
  });
});
