import type { SqlConnection } from './sql-connection';

export async function selectMetadata(
  connection: SqlConnection,
  key: string,
): Promise<string | null> {
  const [row] = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM Metadata WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export async function upsertMetadata(
  connection: SqlConnection,
  key: string,
  value: string,
): Promise<void> {
  await connection.runAsync('INSERT OR REPLACE INTO Metadata (key, value) VALUES (?, ?)', [
    key,
    value,
  ]);
}
