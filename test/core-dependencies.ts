import { randomUUID } from 'node:crypto';

import { EN_US } from './locales';
import { createSqlJsConnection } from './sql-js-connection';

export const TODAY = '2027-01-07';
export const FEMALE_AGED_30 = { birthDate: '1996-03-14', sex: 'female', lifeStage: 'standard' };

function createMemoryFlags() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * CoreDependencies over real SQLite and a settable clock. Creating services twice from one result
 * simulates an app restart.
 */
export async function createCoreDependencies({
  now = `${TODAY}T09:41`,
  locale = EN_US,
  fileBytes,
} = {}) {
  const connection = await createSqlJsConnection(fileBytes);
  const reportedErrors = [];
  let currentTime = new Date(now);
  return {
    connection,
    reportedErrors,
    /** Text without an offset is local time. */
    setNow: (time) => void (currentTime = new Date(time)),
    openConnection: async () => connection,
    flags: createMemoryFlags(),
    device: {
      getNow: () => new Date(currentTime),
      getLocale: () => locale,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
      createUuid: randomUUID,
      reportError: (error) => void reportedErrors.push(error),
    },
  };
}
