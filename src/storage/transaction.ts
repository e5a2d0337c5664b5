import type { SqlConnection } from './sql-connection';

export type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: SqlTask<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as SQLITE_FULL; ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
