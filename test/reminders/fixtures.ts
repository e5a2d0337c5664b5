import { createDose } from '@/domain/amounts/dose';
import { getNutrient } from '@/domain/nutrients';
import { createReminderService } from '@/services/reminders/reminder-service';

import { createFakeScheduler } from '../../dev/notifications/fake-scheduler';
import { createCoreDependencies } from '../core-dependencies';
import { createCoreServices, createSupplementInput } from '../core-services';

export const ZINC_MAGNESIUM = createSupplementInput(
  'Zinc + magnesium',
  { zinc: 11, magnesium: 100 },
  2,
);

/** Defaults to iron 18 mg, daily at 16:00. */
export function createReminderInput(overrides = {}) {
  return {
    targetType: 'nutrient',
    targetId: 'iron',
    dose: createDose(getNutrient('iron'), 18),
    kind: 'daily',
    weekdays: [],
    time: '16:00',
    date: null,
    ...overrides,
  };
}

/** Background work in these tests uses only promises, so one macrotask completes all of it. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Creates the services as an entry point does, without activating the app. */
export function startServices(dependencies, scheduler, afterResponses = async () => {}) {
  const services = createCoreServices(dependencies);
  const reminders = createReminderService(services.context, services.intake, scheduler);
  reminders.startResponseHandling(afterResponses);
  return { ...services, reminders };
}

export function selectRows(dependencies, tableName) {
  return dependencies.connection.getAllAsync(`SELECT * FROM ${tableName}`);
}

/** A launched app over the fake scheduler, on Thursday 2027-01-07 at 09:41. */
export async function createTestApp({ permission = 'granted' } = {}) {
  const dependencies = await createCoreDependencies();
  const scheduler = createFakeScheduler({ getNow: dependencies.device.getNow });
  scheduler.setPermission(permission);

  const app = {
    dependencies,
    scheduler,
    async launch() {
      Object.assign(app, startServices(dependencies, scheduler));
      await app.reminders.handleAppActive();
      await flushPromises();
    },
    terminate: () => scheduler.removeResponseListener(),
    advanceClock(time) {
      dependencies.setNow(time);
      scheduler.deliverDueRequests();
    },
    saveReminder: (overrides?, reminderId?) =>
      app.reminders.saveReminder(createReminderInput(overrides), reminderId),
    async saveSupplementReminder(overrides?) {
      const { id } = await app.supplements.createSupplement(ZINC_MAGNESIUM);
      return app.saveReminder({ targetType: 'supplement', targetId: id, ...overrides });
    },
    pressAction: (action) => scheduler.pressAction(app.listNotifications()[0].identifier, action),
    listNotifications: () => scheduler.getState().notifications,
    listRequests: () => scheduler.getState().pendingRequests.map(({ request }) => request),
    listFireTimes: () =>
      scheduler
        .getState()
        .pendingRequests.map(({ nextFireAt }) => new Date(nextFireAt))
        .sort((first, second) => first - second),
    selectRows: (tableName) => selectRows(dependencies, tableName),
  };
  await app.launch();
  return app;
}
