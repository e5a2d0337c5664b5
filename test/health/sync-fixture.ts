import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';
import { createEntryTime } from '@/domain/intake/logging-window';

import { createMemoryHealthState, FULL_GRANT } from '../../dev/health/memory-health-state';
import { createMemoryHealthStore } from '../../dev/health/memory-health-store';
import { createAppServices } from '../app-services';
import { createCoreDependencies, FEMALE_AGED_30, TODAY } from '../core-dependencies';
import { createNutrientDose } from '../core-services';

export function createGrantWithout(nutrientId) {
  const writableNutrientIds = HEALTH_NUTRIENT_IDS.filter((id) => id !== nutrientId);
  return { writableNutrientIds, canRead: true };
}

/** Calling this again with the same arguments simulates an app restart. */
export function createSyncApp(dependencies, store) {
  const services = createAppServices(dependencies, store);
  return {
    ...services,
    dependencies,
    store,
    loadEntries: async () =>
      (await services.intake.loadRecords('0000-01-01', '9999-12-31')).entries,
    async logEntry(nutrientId, amount, time = '08:00', dayKey = TODAY) {
      const dose = createNutrientDose(nutrientId, amount);
      return (await services.intake.logNutrient(dose, createEntryTime(dayKey, time)))[0];
    },
  };
}

/** An onboarded app with full access, unless the options say otherwise. */
export async function createSyncFixture({ hasProfile = true, ...settings } = {}) {
  const dependencies = await createCoreDependencies();
  const state = createMemoryHealthState({ grant: FULL_GRANT, ...settings });
  const store = createMemoryHealthStore({ getNow: dependencies.device.getNow, state });
  const app = createSyncApp(dependencies, store);
  if (hasProfile) await app.profile.saveDemographics(FEMALE_AGED_30);
  await app.health.syncAtLaunch();
  return app;
}

/** The next call of methodName takes effect at once, but resolves only after release(). */
export function holdNextCall(store, methodName) {
  const method = store[methodName];
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.started = new Promise((resolve) => {
    store[methodName] = async (...args) => {
      store[methodName] = method;
      const result = await method(...args);
      resolve();
      await released;
      return result;
    };
  });
  return hold;
}

/** Inserts pending entries, 30 a day going back from yesterday, cycling through the nutrients. */
export function insertPendingHistory(connection, entryCount) {
  return connection.runAsync(
    `WITH RECURSIVE Counter (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM Counter WHERE n + 1 < ?1),
       Dated AS (SELECT n, date(?2, (-1 - n / 30) || ' days') AS day FROM Counter)
     INSERT INTO IntakeEntry (id, nutrientId, amount, typedAmount, typedUnit, takenAt, dayKey,
       source, syncState, syncKey, syncVersion)
     SELECT 'id-' || n, ?3 ->> (n % 26), 1, 1, 'mg', day || 'T16:00:00.000Z', day,
       'manual', 'pending', 'key-' || n, 1 FROM Dated`,
    [entryCount, TODAY, JSON.stringify(HEALTH_NUTRIENT_IDS)],
  );
}
