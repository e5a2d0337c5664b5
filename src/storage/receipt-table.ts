import type { SqlConnection } from './sql-connection';

export async function hasReceipt(connection: SqlConnection, receiptId: string): Promise<boolean> {
  const rows = await connection.getAllAsync('SELECT 1 FROM NotificationReceipt WHERE id = ?', [
    receiptId,
  ]);
  return rows.length > 0;
}

export async function insertReceipt(
  connection: SqlConnection,
  receiptId: string,
  handledAt: string,
): Promise<void> {
  await connection.runAsync('INSERT INTO NotificationReceipt (id, handledAt) VALUES (?, ?)', [
    receiptId,
    handledAt,
  ]);
}
