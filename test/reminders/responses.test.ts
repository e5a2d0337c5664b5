import { createEntryTime } from '@/domain/intake/logging-window';

import { TODAY } from '../core-dependencies';
import { createNutrientDose } from '../core-services';
import { createTestApp, flushPromises } from './fixtures';

const DUE_TIME = '2027-01-07T16:00';
const NEXT_DUE_TIME = '2027-01-08T16:00';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => expect(app.dependencies.reportedErrors).toEqual([]));

/** Returns the response, which stays queued until the next launch. */
async function pressWhileTerminated(action, time = DUE_TIME) {
  app.terminate();
  app.advanceClock(time);
  await app.pressAction(action);
  return app.scheduler.getState().responses.at(-1);
}

async function deliverResponses(responses) {
  jest.spyOn(app.scheduler, 'listResponses').mockResolvedValueOnce(responses);
  await app.launch();
}

async function countAllRows() {
  const tables = await app.dependencies.connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = await Promise.all(tables.map(({ name }) => app.selectRows(name)));
  return rows.flat().length;
}

describe('Log', () => {
  test("records the reminder's dose as it was typed", async () => {
    await app.saveReminder({
      targetId: 'vitamin-d',
      dose: createNutrientDose('vitamin-d', 1000, 'IU'),
    });
    app.advanceClock(DUE_TIME);
    await app.pressAction('log');
    expect(await app.selectRows('IntakeEntry')).toMatchObject([
      {
        nutrientId: 'vitamin-d',
        amount: 25,
        typedAmount: 1000,
        typedUnit: 'IU',
        source: 'notification',
      },
    ]);
  });

  test('records a supplement with its servings per log while the app is closed', async () => {
    await app.saveSupplementReminder({ kind: 'once', date: TODAY, time: '09:42' });
    await pressWhileTerminated('log', '2027-01-07T09:42');
    await app.launch();
    expect(await app.selectRows('IntakeEntry')).toMatchObject([
      { nutrientId: 'zinc', amount: 22 },
      { nutrientId: 'magnesium', amount: 200 },
    ]);
  });

  test('uses the time and day of the tap when handled 20 days later', async () => {
    await app.saveReminder();
    await pressWhileTerminated('log', '2027-01-07T23:58');
    app.dependencies.setNow('2027-01-27T09:00');
    await app.launch();
    expect(await app.selectRows('IntakeEntry')).toMatchObject([
      { dayKey: '2027-01-07', takenAt: '2027-01-08T07:58:00.000Z' },
    ]);
  });

  test("one response delivered three times logs once, and tomorrow's logs again", async () => {
    await app.saveReminder();
    const response = await pressWhileTerminated('log');
    await deliverResponses([response, response]);
    await deliverResponses([response]);
    expect(await app.selectRows('IntakeEntry')).toHaveLength(1);

    app.advanceClock(NEXT_DUE_TIME);
    await app.pressAction('log');
    expect(await app.selectRows('IntakeEntry')).toMatchObject([
      { dayKey: '2027-01-07' },
      { dayKey: '2027-01-08' },
    ]);
  });

  test('a failed transaction leaves no receipt, so the retry logs once', async () => {
    await app.saveReminder();
    app.advanceClock(DUE_TIME);
    const error = new Error('database or disk is full');
    jest.spyOn(app.intake, 'insertLog').mockRejectedValueOnce(error);
    await app.pressAction('log');
    expect(app.dependencies.reportedErrors.splice(0)).toEqual([error]);

    await app.reminders.handleMinuteTick();
    expect(await app.selectRows('IntakeEntry')).toHaveLength(1);
  });

  test.each(['entries', 'reminders'])('publishes %s', async (topic) => {
    await app.saveReminder();
    app.advanceClock(DUE_TIME);
    const listener = jest.fn();
    app.context.changes.subscribe([topic], listener);
    await app.pressAction('log');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("handling yesterday's response keeps today's notification", async () => {
    await app.saveReminder();
    await pressWhileTerminated('log');
    app.advanceClock(NEXT_DUE_TIME);
    await app.launch();
    expect(app.listNotifications()).toHaveLength(1);
  });

  test('a logged one-time reminder does not fire again in an earlier time zone', async () => {
    await app.saveReminder({ kind: 'once', date: TODAY });
    await pressWhileTerminated('log');
    setTimeZone('Pacific/Honolulu');
    await app.launch();
    expect(app.listRequests()).toEqual([]);
  });
});

describe.each(['log', 'snooze', 'open'])('a stale %s response', (action) => {
  test('writes nothing for a deleted supplement', async () => {
    const { targetId } = await app.saveSupplementReminder();
    await pressWhileTerminated(action);
    await app.supplements.deleteSupplement(targetId);
    const rowCount = await countAllRows();
    await app.launch();
    expect(await countAllRows()).toBe(rowCount);
    expect(app.scheduler.getState().responses).toEqual([]);
  });

  test('writes nothing after a wipe', async () => {
    await app.saveReminder();
    await pressWhileTerminated(action);
    await app.dependencies.connection.execAsync('DELETE FROM Reminder');
    await app.launch();
    expect(await countAllRows()).toBe(0);
    expect(app.scheduler.getState().responses).toEqual([]);
  });
});

describe('Snooze', () => {
  beforeEach(() => app.saveReminder());

  test('fires 15 minutes after the tap and keeps the daily request', async () => {
    await pressWhileTerminated('snooze', '2027-01-07T16:02');
    app.dependencies.setNow('2027-01-07T16:10');
    await app.launch();
    expect(app.listFireTimes()).toEqual([new Date('2027-01-07T16:17'), new Date(NEXT_DUE_TIME)]);
  });

  test('is not scheduled when handled after its time', async () => {
    await pressWhileTerminated('snooze');
    app.dependencies.setNow('2027-01-07T18:00');
    await app.launch();
    expect(app.listFireTimes()).toEqual([new Date(NEXT_DUE_TIME)]);
  });

  test('delivers a notification that can be logged', async () => {
    app.advanceClock(DUE_TIME);
    await app.pressAction('snooze');
    app.advanceClock('2027-01-07T16:15');
    await app.pressAction('log');
    expect(await app.selectRows('IntakeEntry')).toMatchObject([{ amount: 18 }]);
  });

  test.each([
    ['log', 'snooze'],
    ['snooze', 'log'],
  ])(
    'is discarded when one notification gets %s and then %s',
    async (firstAction, secondAction) => {
      const response = await pressWhileTerminated(firstAction);
      await deliverResponses([response, { ...response, action: secondAction }]);
      expect(app.listFireTimes()).toEqual([new Date(NEXT_DUE_TIME)]);
    },
  );

  test('is ignored for a reminder that was switched off', async () => {
    await pressWhileTerminated('snooze');
    const [{ id }] = await app.reminders.loadReminders();
    await app.reminders.setReminderEnabled(id, false);
    await app.launch();
    expect(app.listRequests()).toEqual([]);
  });
});

describe('Open', () => {
  test('reaches a screen that mounts after the response, once', async () => {
    await app.saveReminder({ dose: null });
    await pressWhileTerminated('open');
    await app.launch();
    const listener = jest.fn();
    const unsubscribe = app.reminders.subscribeToOpenRequests(listener);
    unsubscribe();
    app.reminders.subscribeToOpenRequests(listener);
    expect(listener.mock.calls).toEqual([[{ type: 'quickLog', nutrientId: 'iron' }]]);
  });

  test('opens the app for a supplement without logging it', async () => {
    await app.saveSupplementReminder();
    const listener = jest.fn();
    app.reminders.subscribeToOpenRequests(listener);
    app.advanceClock(DUE_TIME);
    await app.pressAction('open');
    expect(listener.mock.calls).toEqual([[{ type: 'app' }]]);
    expect(await app.selectRows('IntakeEntry')).toEqual([]);
  });
});

describe('logging in the app', () => {
  async function logNutrient(nutrientId, dayKey = TODAY) {
    await app.intake.logNutrient(
      createNutrientDose(nutrientId, 5),
      createEntryTime(dayKey, '16:00'),
    );
    await flushPromises();
  }

  test("dismisses the nutrient's notification", async () => {
    await app.saveReminder();
    await app.saveReminder({ targetId: 'zinc' });
    app.advanceClock(DUE_TIME);
    await logNutrient('iron');
    expect(app.listNotifications()).toMatchObject([{ title: 'Zinc' }]);
  });

  test("dismisses the supplement's notification but not an ingredient's", async () => {
    const { targetId } = await app.saveSupplementReminder();
    await app.saveReminder({ targetId: 'zinc' });
    app.advanceClock(DUE_TIME);
    await app.intake.logSupplement(targetId, createEntryTime(TODAY, '16:00'));
    await flushPromises();
    expect(app.listNotifications()).toMatchObject([{ title: 'Zinc' }]);
  });

  test('cancels the snooze', async () => {
    await app.saveReminder();
    app.advanceClock(DUE_TIME);
    await app.pressAction('snooze');
    await logNutrient('iron');
    expect(app.listFireTimes()).toEqual([new Date(NEXT_DUE_TIME)]);
  });

  test('keeps the notification when the entry is for yesterday', async () => {
    await app.saveReminder();
    app.advanceClock(DUE_TIME);
    await logNutrient('iron', '2027-01-06');
    expect(app.listNotifications()).toHaveLength(1);
  });

  test('does not wait for the scheduler', async () => {
    await app.saveReminder();
    jest.spyOn(app.scheduler, 'listPresentedNotifications').mockReturnValue(new Promise(() => {}));
    await logNutrient('iron');
    await logNutrient('iron');
    expect(await app.selectRows('IntakeEntry')).toHaveLength(2);
  });
});

describe('resetNotifications', () => {
  beforeEach(async () => {
    await app.saveReminder();
    await app.saveReminder({ targetId: 'zinc' });
    await pressWhileTerminated('log');
  });

  test('empties the scheduler after a wipe', async () => {
    await app.dependencies.connection.execAsync('DELETE FROM Reminder');
    await app.reminders.resetNotifications();
    expect(app.scheduler.getState()).toMatchObject({
      pendingRequests: [],
      notifications: [],
      responses: [],
    });
  });

  test('discards a queued response whose reminder id is also in the restored data', async () => {
    await app.reminders.resetNotifications();
    await app.launch();
    expect(await app.selectRows('IntakeEntry')).toEqual([]);
  });
});
