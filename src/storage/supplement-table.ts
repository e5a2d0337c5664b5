import type { Ingredient, Supplement } from '@/domain/supplements/supplement';

import { insertRows, type SqlConnection } from './sql-connection';

type SupplementRow = Omit<Supplement, 'ingredients'>;

const SUPPLEMENT_COLUMN_NAMES = ['id', 'name', 'servingsPerLog', 'createdAt', 'updatedAt'] as const;
const INGREDIENT_COLUMN_NAMES = [
  'id',
  'supplementId',
  'nutrientId',
  'amountPerServing',
  'typedAmount',
  'typedUnit',
  'form',
] as const;

/** Returns supplements and their ingredients in insertion order. */
export async function selectSupplements(connection: SqlConnection): Promise<Supplement[]> {
  const [rows, ingredients] = await Promise.all([
    connection.getAllAsync<SupplementRow>('SELECT * FROM Supplement ORDER BY rowid', []),
    connection.getAllAsync<Ingredient>('SELECT * FROM Ingredient ORDER BY rowid', []),
  ]);
  return rows.map((row) => ({
    ...row,
    ingredients: ingredients.filter(({ supplementId }) => supplementId === row.id),
  }));
}

export async function selectSupplement(
  connection: SqlConnection,
  supplementId: string,
): Promise<Supplement | null> {
  const supplements = await selectSupplements(connection);
  return supplements.find(({ id }) => id === supplementId) ?? null;
}

export async function insertSupplements(
  connection: SqlConnection,
  supplements: readonly Supplement[],
): Promise<void> {
  await insertRows(connection, 'Supplement', SUPPLEMENT_COLUMN_NAMES, supplements);
  const ingredients = supplements.flatMap((supplement) => supplement.ingredients);
  await insertRows(connection, 'Ingredient', INGREDIENT_COLUMN_NAMES, ingredients);
}

export async function updateSupplement(
  connection: SqlConnection,
  supplement: Supplement,
): Promise<void> {
  const { id, name, servingsPerLog, updatedAt, ingredients } = supplement;
  await connection.runAsync(
    'UPDATE Supplement SET name = ?, servingsPerLog = ?, updatedAt = ? WHERE id = ?',
    [name, servingsPerLog, updatedAt, id],
  );
  await connection.runAsync('DELETE FROM Ingredient WHERE supplementId = ?', [id]);
  await insertRows(connection, 'Ingredient', INGREDIENT_COLUMN_NAMES, ingredients);
}

/**
 * Also disables the supplement's reminders and deletes their snoozes. Foreign keys delete its
 * ingredients and set supplementId to NULL on its entries.
 */
export async function deleteSupplement(
  connection: SqlConnection,
  supplementId: string,
): Promise<void> {
  const reminderFilter = "targetType = 'supplement' AND targetId = ?";
  await connection.runAsync(
    `DELETE FROM Snooze WHERE reminderId IN (SELECT id FROM Reminder WHERE ${reminderFilter})`,
    [supplementId],
  );
  await connection.runAsync(`UPDATE Reminder SET enabled = 0 WHERE ${reminderFilter}`, [
    supplementId,
  ]);
  await connection.runAsync('DELETE FROM Supplement WHERE id = ?', [supplementId]);
}
