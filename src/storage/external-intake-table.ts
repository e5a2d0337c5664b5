import type { ExternalIntake } from '@/domain/intake/entry';
import type { DayKey } from '@/domain/time/days';

import { insertRows, type SqlConnection } from './sql-connection';

const COLUMN_NAMES = ['dayKey', 'nutrientId', 'sourceName', 'amount', 'fetchedAt'] as const;
const DAY_FILTER = 'dayKey IN (SELECT value FROM json_each(?))';

export function selectExternalIntakes(
  connection: SqlConnection,
  dayKeys: readonly DayKey[],
): Promise<ExternalIntake[]> {
  return connection.getAllAsync(`SELECT * FROM ExternalIntake WHERE ${DAY_FILTER}`, [
    JSON.stringify(dayKeys),
  ]);
}

/** Checks the days from firstDay on, or all days when it is omitted. */
export async function hasExternalIntakes(
  connection: SqlConnection,
  firstDay: DayKey = '',
): Promise<boolean> {
  const rows = await connection.getAllAsync(
    'SELECT 1 FROM ExternalIntake WHERE dayKey >= ? LIMIT 1',
    [firstDay],
  );
  return rows.length > 0;
}

/** Must run in a transaction. */
export async function replaceExternalIntakes(
  connection: SqlConnection,
  dayKeys: readonly DayKey[],
  intakes: readonly ExternalIntake[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM ExternalIntake WHERE ${DAY_FILTER}`, [
    JSON.stringify(dayKeys),
  ]);
  await insertRows(connection, 'ExternalIntake', COLUMN_NAMES, intakes);
}

export function deleteAllExternalIntakes(connection: SqlConnection): Promise<void> {
  return connection.execAsync('DELETE FROM ExternalIntake');
}
