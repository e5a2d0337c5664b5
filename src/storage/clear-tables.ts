import type { SqlConnection } from './sql-connection';

const DELETION_QUEUE_TABLE_NAMES = ['PendingSampleDeletion', 'PendingRangeDeletion'];

/** Reads the names from the schema, so that a table added later cannot be missed. */
async function clearTablesExcept(
  connection: SqlConnection,
  keptTableNames: readonly string[],
): Promise<void> {
  // Reverse creation order clears a referencing table before the table that it references.
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
    [],
  );
  for (const { name } of tables) {
    if (!keptTableNames.includes(name)) await connection.execAsync(`DELETE FROM ${name}`);
  }
}

export function clearAllTables(connection: SqlConnection): Promise<void> {
  return clearTablesExcept(connection, []);
}

/** Keeps the health deletion queues, which remove the replaced entries' samples. */
export function clearTablesForRestore(connection: SqlConnection): Promise<void> {
  return clearTablesExcept(connection, DELETION_QUEUE_TABLE_NAMES);
}

/** Must run outside a transaction. */
export function compactDatabase(connection: SqlConnection): Promise<void> {
  return connection.execAsync('VACUUM');
}
