export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that storage uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/**
 * Inserts all rows with one statement and one bound JSON parameter, which avoids a round trip per
 * row. Booleans are stored as 0 or 1 and arrays as JSON text.
 */
export async function insertRows<Row>(
  connection: SqlConnection,
  tableName: string,
  columnNames: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const extractors = columnNames.map((_, index) => `value ->> ${index}`);
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) SELECT ${extractors.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => columnNames.map((columnName) => row[columnName])))],
  );
}
