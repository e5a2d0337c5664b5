import { toDatabaseOpenError } from './database-error';
import { applyMigrations, MIGRATIONS } from './migrations/migrate';
import type { SqlConnection } from './sql-connection';
import { createTaskQueue } from './task-queue';
import { runInTransaction, type SqlTask } from './transaction';

export const DATABASE_NAME = 'modicum.db';

/**
 * Serialises all access to one connection, because overlapping expo-sqlite transactions interleave.
 * A task must not call the Database again: the inner call would wait for the outer one forever.
 */
export interface Database {
  /** Runs task outside a transaction. */
  runTask<Result>(task: SqlTask<Result>): Promise<Result>;
  runTransaction<Result>(task: SqlTask<Result>): Promise<Result>;
}

async function openMigratedConnection(
  openConnection: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    // execAsync reports a damaged file as such; a prepared statement hides that behind its own error.
    await connection.execAsync('SELECT count(*) FROM sqlite_schema');
    // secure_delete zeroes deleted rows, so they cannot be read from the file afterwards.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await applyMigrations(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    await connection?.closeAsync().catch(() => undefined);
    throw toDatabaseOpenError(error);
  }
}

/** Opens the connection on first use. After a DatabaseOpenError, the next task tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let connection: SqlConnection | undefined;

  function runTask<Result>(task: SqlTask<Result>): Promise<Result> {
    return enqueueTask(async () => {
      connection ??= await openMigratedConnection(openConnection);
      return task(connection);
    });
  }

  return {
    runTask,
    runTransaction: (task) => runTask((current) => runInTransaction(current, task)),
  };
}
