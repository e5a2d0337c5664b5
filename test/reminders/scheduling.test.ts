import { createReminder } from '@/domain/reminders/reminder-factory';
import { WEEKDAYS } from '@/domain/reminders/weekdays';
import { addDays } from '@/domain/time/days';
import { insertReminders } from '@/storage/reminder-table';

import { TODAY } from '../core-dependencies';
import { createReminderInput, createTestApp, flushPromises, ZINC_MAGNESIUM } from './fixtures';

const ONCE_TODAY = { kind: 'once', date: TODAY };

let app;

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => expect(app.dependencies.reportedErrors).toEqual([]));

async function snoozeAtDueTime() {
  app.advanceClock('2027-01-07T16:00');
  await app.pressAction('snooze');
}

describe('saving', () => {
  test('stores every field', async () => {
    const { id } = await app.saveReminder({ kind: 'weekly', weekdays: [5, 1, 5], date: TODAY });
    expect(await app.reminders.loadReminders()).toEqual([
      {
        id,
        targetType: 'nutrient',
        targetId: 'iron',
        amount: 18,
        typedAmount: 18,
        typedUnit: 'mg',
        form: null,
        kind: 'weekly',
        weekdays: [1, 5],
        time: '16:00',
        date: null,
        enabled: true,
        notificationIds: [`weekly1.${id}`, `weekly5.${id}`],
      },
    ]);
  });

  test('moving 16:00 to 17:50 leaves only 17:50', async () => {
    const { id } = await app.saveReminder({ time: '16:00' });
    await app.saveReminder({ time: '17:50' }, id);
    expect(app.listFireTimes()).toEqual([new Date('2027-01-07T17:50')]);
  });

  test('removing a weekday cancels its request', async () => {
    const { id } = await app.saveReminder({ kind: 'weekly', weekdays: [1, 5] });
    await app.saveReminder({ kind: 'weekly', weekdays: [1] }, id);
    expect(app.listFireTimes()).toEqual([new Date('2027-01-11T16:00')]);
  });

  test.each([
    [{ kind: 'weekly', weekdays: [] }, 'Choose at least one day'],
    [{ kind: 'once', date: '2027-01-06' }, 'That date has passed'],
    [{ ...ONCE_TODAY, time: '09:41' }, 'That time has passed'],
    [{ targetType: 'supplement', targetId: 'missing' }, 'That supplement has been deleted'],
    [{ dose: { amount: 0, typedAmount: 0, typedUnit: 'mg' } }, 'Enter an amount above 0'],
  ])('rejects %j', async (overrides, message) => {
    await expect(app.saveReminder(overrides)).rejects.toThrow(message);
  });

  test('rejects an edit of a deleted reminder', async () => {
    await expect(app.saveReminder({}, 'missing')).rejects.toThrow('That reminder has been deleted');
  });

  test('the next tick retries a request that the scheduler rejected', async () => {
    const scheduleRequest = jest
      .spyOn(app.scheduler, 'scheduleRequest')
      .mockRejectedValue(new Error('Scheduler unavailable'));
    await app.saveReminder();
    expect(app.dependencies.reportedErrors.splice(0)).not.toEqual([]);
    scheduleRequest.mockRestore();
    await app.reminders.handleMinuteTick();
    expect(app.listRequests()).toHaveLength(1);
  });
});

describe('cancelling', () => {
  const removals = [
    ['switching off', ({ id }) => app.reminders.setReminderEnabled(id, false)],
    ['deleting', ({ id }) => app.reminders.deleteReminder(id)],
    ['deleting the supplement', ({ targetId }) => app.supplements.deleteSupplement(targetId)],
  ];

  test.each(removals)('%s cancels the request and its snooze', async (_, removeReminder) => {
    const reminder = await app.saveSupplementReminder();
    await snoozeAtDueTime();
    expect(app.listRequests()).toHaveLength(2);
    await removeReminder(reminder);
    await flushPromises();
    expect(app.listRequests()).toEqual([]);
  });

  test.each(removals)('%s dismisses the notification', async (_, removeReminder) => {
    const reminder = await app.saveSupplementReminder();
    app.advanceClock('2027-01-07T16:00');
    expect(app.listNotifications()).toHaveLength(1);
    await removeReminder(reminder);
    await flushPromises();
    expect(app.listNotifications()).toEqual([]);
  });

  test('switching on again restores the request', async () => {
    const { id } = await app.saveReminder();
    await app.reminders.setReminderEnabled(id, false);
    await app.reminders.setReminderEnabled(id, true);
    expect(app.listFireTimes()).toEqual([new Date('2027-01-07T16:00')]);
  });

  test("a deleted supplement's reminder cannot be switched on", async () => {
    const { id, targetId } = await app.saveSupplementReminder();
    await app.supplements.deleteSupplement(targetId);
    await expect(app.reminders.setReminderEnabled(id, true)).rejects.toThrow('has been deleted');
  });
});

describe('editing a supplement', () => {
  test('a new name reaches the request', async () => {
    const { targetId } = await app.saveSupplementReminder();
    await app.supplements.updateSupplement(targetId, { ...ZINC_MAGNESIUM, name: 'Evening' });
    await flushPromises();
    expect(app.listRequests()).toMatchObject([{ title: 'Evening' }]);
  });

  test('a new dose dismisses the notification that states the old one', async () => {
    const { targetId } = await app.saveSupplementReminder();
    app.advanceClock('2027-01-07T16:00');
    await app.supplements.updateSupplement(targetId, { ...ZINC_MAGNESIUM, servingsPerLog: 3 });
    await flushPromises();
    expect(app.listNotifications()).toEqual([]);
  });

  test('does not wait for the scheduler', async () => {
    jest.spyOn(app.scheduler, 'getPermission').mockReturnValue(new Promise(() => {}));
    await expect(app.supplements.createSupplement(ZINC_MAGNESIUM)).resolves.toHaveProperty('id');
  });
});

describe('launching', () => {
  test('launching twice schedules nothing twice', async () => {
    await app.saveReminder();
    await app.saveReminder({ kind: 'weekly', weekdays: [1, 3] });
    await app.saveReminder(ONCE_TODAY);
    const scheduleRequest = jest.spyOn(app.scheduler, 'scheduleRequest');
    await app.launch();
    await app.launch();
    expect(scheduleRequest).not.toHaveBeenCalled();
    expect(app.listRequests()).toHaveLength(4);
  });

  test('replaces pending requests when the platform can lose alarms', async () => {
    await app.saveReminder();
    app.scheduler.canLoseAlarms = true;
    const scheduleRequest = jest.spyOn(app.scheduler, 'scheduleRequest');
    await app.launch();
    expect(scheduleRequest).toHaveBeenCalledTimes(1);
    expect(app.listRequests()).toHaveLength(1);
  });

  test.each([{ kind: 'daily' }, ONCE_TODAY])(
    'keeps a due $kind request whose delivery is late',
    async (schedule) => {
      await app.saveReminder(schedule);
      app.scheduler.canLoseAlarms = true;
      app.dependencies.setNow('2027-01-07T16:05');
      await app.launch();
      app.advanceClock('2027-01-07T16:10');
      expect(app.listNotifications()).toHaveLength(1);
    },
  );
});

describe('an elapsed one-time reminder', () => {
  let reminder;

  beforeEach(async () => {
    reminder = await app.saveReminder(ONCE_TODAY);
    app.advanceClock('2027-01-07T16:00');
    await app.reminders.handleMinuteTick();
  });

  test('is off', async () => {
    expect(await app.reminders.loadReminders()).toMatchObject([{ enabled: false }]);
  });

  test('can still be logged', async () => {
    await app.pressAction('log');
    expect(await app.selectRows('IntakeEntry')).toHaveLength(1);
  });

  test('can still be snoozed', async () => {
    await app.pressAction('snooze');
    expect(app.listFireTimes()).toEqual([new Date('2027-01-07T16:15')]);
  });

  test('cannot be switched on', async () => {
    await expect(app.reminders.setReminderEnabled(reminder.id, true)).rejects.toThrow('has passed');
  });
});

describe('wall-clock time', () => {
  test.each([
    ['2027-03-13', '2027-03-14T08:00-07:00'],
    ['2027-11-06', '2027-11-07T08:00-08:00'],
  ])('08:00 stays 08:00 over the clock change after %s', async (saturday, expectedTime) => {
    app.dependencies.setNow(`${saturday}T09:00`);
    await app.saveReminder({ time: '08:00' });
    await app.saveReminder({ time: '08:00', kind: 'weekly', weekdays: [7] });
    await app.saveReminder({ time: '08:00', kind: 'once', date: addDays(saturday, 1) });
    expect(app.listFireTimes()).toEqual(Array(3).fill(new Date(expectedTime)));
  });

  test.each([{ kind: 'daily' }, ONCE_TODAY])(
    'a $kind request follows a time zone change',
    async (schedule) => {
      await app.saveReminder(schedule);
      setTimeZone('America/New_York');
      await app.reminders.handleMinuteTick();
      expect(app.listFireTimes()).toEqual([new Date('2027-01-07T16:00-05:00')]);
    },
  );
});

describe('the limit of 64 pending requests', () => {
  async function fillCapacity() {
    for (let index = 0; index < 8; index += 1) {
      await app.saveReminder({ kind: 'weekly', weekdays: WEEKDAYS });
    }
  }

  test('saving past it is rejected and drops nothing', async () => {
    await fillCapacity();
    await expect(app.saveReminder(ONCE_TODAY)).rejects.toThrow(
      'can schedule 64 notifications, and these reminders need 65',
    );
    expect(await app.reminders.loadReminders()).toHaveLength(8);
    expect(app.listRequests()).toHaveLength(56);
  });

  test('switching on past it is rejected', async () => {
    const { id } = await app.saveReminder();
    await app.reminders.setReminderEnabled(id, false);
    await fillCapacity();
    await expect(app.reminders.setReminderEnabled(id, true)).rejects.toThrow('can schedule 64');
  });

  test('a reminder can be edited at the limit', async () => {
    await fillCapacity();
    const [{ id }] = await app.reminders.loadReminders();
    await app.saveReminder({ kind: 'weekly', weekdays: WEEKDAYS, time: '10:00' }, id);
    expect(app.listFireTimes()[0]).toEqual(new Date('2027-01-07T10:00'));
  });

  test('every reminder can be snoozed at the limit', async () => {
    await fillCapacity();
    app.advanceClock('2027-01-07T16:00');
    for (const { identifier } of app.listNotifications()) {
      await app.scheduler.pressAction(identifier, 'snooze');
    }
    expect(app.listRequests()).toHaveLength(64);
  });

  test('a restore past it schedules the earliest requests', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      createReminder(
        `id${index}`,
        createReminderInput({ kind: 'once', date: addDays(TODAY, 69 - index) }),
      ),
    );
    await insertReminders(app.dependencies.connection, reminders);
    await app.reminders.resetNotifications();
    expect(app.listRequests()).toHaveLength(64);
    expect(app.listFireTimes().at(-1)).toEqual(new Date(`${addDays(TODAY, 63)}T16:00`));
  });
});
