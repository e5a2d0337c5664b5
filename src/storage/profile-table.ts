import type { Profile } from '@/domain/targets/profile';

import { insertRows, type SqlConnection } from './sql-connection';

type ProfileRow = Omit<Profile, 'healthAuthorized'> & { healthAuthorized: number };

const COLUMN_NAMES = [
  'id',
  'birthDate',
  'sex',
  'lifeStage',
  'theme',
  'healthAuthorized',
  'createdAt',
] as const;

export async function selectProfile(connection: SqlConnection): Promise<Profile | null> {
  const [row] = await connection.getAllAsync<ProfileRow>('SELECT * FROM Profile', []);
  return row ? { ...row, healthAuthorized: row.healthAuthorized === 1 } : null;
}

export async function requireProfile(connection: SqlConnection): Promise<Profile> {
  const profile = await selectProfile(connection);
  if (!profile) throw new Error('Expected one row in Profile, found none');
  return profile;
}

/** Must run in a transaction. The table holds at most one row. */
export async function replaceProfile(connection: SqlConnection, profile: Profile): Promise<void> {
  await connection.execAsync('DELETE FROM Profile');
  await insertRows(connection, 'Profile', COLUMN_NAMES, [profile]);
}
