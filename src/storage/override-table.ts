import type { TargetOverride } from '@/domain/targets/target';

import { insertRows, type SqlConnection } from './sql-connection';

const COLUMN_NAMES = [
  'nutrientId',
  'amount',
  'typedAmount',
  'typedUnit',
  'form',
  'driAmount',
  'updatedAt',
] as const;

export function selectOverrides(connection: SqlConnection): Promise<TargetOverride[]> {
  return connection.getAllAsync('SELECT * FROM TargetOverride ORDER BY nutrientId', []);
}

export function insertOverrides(
  connection: SqlConnection,
  overrides: readonly TargetOverride[],
): Promise<void> {
  return insertRows(connection, 'TargetOverride', COLUMN_NAMES, overrides);
}

export async function deleteOverride(connection: SqlConnection, nutrientId: string): Promise<void> {
  await connection.runAsync('DELETE FROM TargetOverride WHERE nutrientId = ?', [nutrientId]);
}
