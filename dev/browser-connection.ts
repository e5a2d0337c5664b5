import { expoDependencies } from '@/expo-dependencies';
import { DATABASE_NAME } from '@/storage/database';
import { DatabaseOpenError } from '@/storage/database-error';
import type { SqlConnection } from '@/storage/sql-connection';

let holdsTabLock = false;
let areWritesFailing = false;

/** Simulates a full disk. */
export function setWritesFailing(isFailing: boolean): void {
  areWritesFailing = isFailing;
}

/** Resolves with whether the lock was free. It is then held until the tab closes. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}

/**
 * Only one tab can open the database, and expo-sqlite's worker never recovers from a failed
 * attempt. A second tab is therefore refused before the worker starts.
 */
export async function openBrowserConnection(): Promise<SqlConnection> {
  holdsTabLock ||= await acquireTabLock();
  if (!holdsTabLock)
    throw new DatabaseOpenError('locked', `Another tab holds the lock ${DATABASE_NAME}`);

  const connection = await expoDependencies.openConnection();
  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
    closeAsync: () => connection.closeAsync(),
    async runAsync(sql, params) {
      if (areWritesFailing) throw new Error('Simulated failure: database or disk is full');
      return connection.runAsync(sql, params);
    },
  };
}
