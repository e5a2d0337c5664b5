import { DatabaseOpenError } from '../database-error';
import type { SqlConnection } from '../sql-connection';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initial-schema';

/** Item N upgrades user_version N to N + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      `user_version=${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
