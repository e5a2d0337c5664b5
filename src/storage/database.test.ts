import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { createSqlJsConnection } from '../../test/sql-js-connection';
import { createDatabase } from './database';
import { applyMigrations, MIGRATIONS } from './migrations/migrate';

const WRITE_STATEMENT = /\b(BEGIN|CREATE|DROP|INSERT|UPDATE|DELETE|VACUUM)\b|user_version\s*=/i;

let connection;

beforeEach(async () => {
  connection = await createSqlJsConnection();
});

async function selectVersion(current) {
  const [row] = await current.getAllAsync('PRAGMA user_version', []);
  return row.user_version;
}

describe('applyMigrations', () => {
  const CREATE_TABLE = 'CREATE TABLE Step (name TEXT)';
  const INSERT_FIRST = "INSERT INTO Step VALUES ('first')";
  const INSERT_SECOND = "INSERT INTO Step VALUES ('second')";

  async function selectState() {
    const rows = await connection.getAllAsync('SELECT name FROM Step ORDER BY rowid', []);
    return { version: await selectVersion(connection), names: rows.map(({ name }) => name) };
  }

  test('applies migrations in order', async () => {
    await applyMigrations(connection, [CREATE_TABLE, INSERT_FIRST, INSERT_SECOND]);
    expect(await selectState()).toEqual({ version: 3, names: ['first', 'second'] });
  });

  test('skips migrations that are already applied', async () => {
    await applyMigrations(connection, [CREATE_TABLE, INSERT_FIRST]);
    await applyMigrations(connection, [CREATE_TABLE, INSERT_FIRST, INSERT_SECOND]);
    expect(await selectState()).toEqual({ version: 3, names: ['first', 'second'] });
  });

  test('rolls back a failed migration and applies no later one', async () => {
    const failing = `${INSERT_SECOND}; DROP TABLE Missing`;
    const migrations = [CREATE_TABLE, INSERT_FIRST, failing, INSERT_SECOND];
    await expect(applyMigrations(connection, migrations)).rejects.toThrow('no such table');
    expect(await selectState()).toEqual({ version: 2, names: ['first'] });
  });
});

describe('opening', () => {
  async function createNewerFile() {
    await applyMigrations(connection, [...MIGRATIONS, 'CREATE TABLE Future (id TEXT)']);
    return connection.exportFile();
  }

  async function createCurrentFile() {
    await applyMigrations(connection, MIGRATIONS);
    return connection.exportFile();
  }

  test('migrates a new file to the current version', async () => {
    const database = createDatabase(async () => connection);
    expect(await database.runTask(selectVersion)).toBe(MIGRATIONS.length);
  });

  test('enables foreign keys', async () => {
    await createDatabase(async () => connection).runTask(selectVersion);
    expect(await connection.getAllAsync('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
  });

  test('opens one connection for concurrent tasks', async () => {
    const openConnection = jest.fn(async () => connection);
    const database = createDatabase(openConnection);
    await Promise.all([database.runTask(selectVersion), database.runTask(selectVersion)]);
    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ['a newer version', 'newerVersion', createNewerFile],
    ['a damaged header', 'corrupt', async () => (await createCurrentFile()).fill(0, 0, 16)],
    ['missing pages', 'corrupt', async () => (await createCurrentFile()).slice(0, 8192)],
  ])('a file with %s', (_, reason, createFile) => {
    let fileConnection;
    let database;

    beforeEach(async () => {
      fileConnection = await createSqlJsConnection(await createFile());
      database = createDatabase(async () => fileConnection);
    });

    test(`is rejected as ${reason}`, async () => {
      await expect(database.runTask(selectVersion)).rejects.toMatchObject({
        name: 'DatabaseOpenError',
        reason,
      });
    });

    // sql.js cannot export a damaged file, so the statements are checked instead of the bytes.
    test('receives no write statement', async () => {
      const spies = ['execAsync', 'runAsync'].map((method) => jest.spyOn(fileConnection, method));
      await expect(database.runTransaction(selectVersion)).rejects.toThrow();
      const statements = spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
      expect(statements.join(';')).not.toMatch(WRITE_STATEMENT);
    });

    test('is closed', async () => {
      const closeAsync = jest.spyOn(fileConnection, 'closeAsync');
      await expect(database.runTask(selectVersion)).rejects.toThrow();
      expect(closeAsync).toHaveBeenCalledTimes(1);
    });
  });

  test.each([
    ['database is locked', 'locked'],
    ['disk I/O error', 'unknown'],
  ])('classifies "%s" as %s', async (message, reason) => {
    const database = createDatabase(() => Promise.reject(new Error(message)));
    await expect(database.runTask(selectVersion)).rejects.toMatchObject({ reason });
  });

  test('retries on the next task after a failure', async () => {
    const openConnection = jest.fn(async () => connection);
    openConnection.mockRejectedValueOnce(new Error('database is locked'));
    const database = createDatabase(openConnection);
    await expect(database.runTask(selectVersion)).rejects.toThrow('database is locked');
    expect(await database.runTask(selectVersion)).toBe(MIGRATIONS.length);
  });
});

describe('transactions', () => {
  let database;

  beforeEach(() => {
    database = createDatabase(async () => connection);
  });

  /** Yields after each insert, so that unserialised transactions would interleave. */
  function insertKeys(...keys) {
    return database.runTransaction(async (current) => {
      for (const key of keys) {
        await current.runAsync("INSERT INTO Metadata (key, value) VALUES (?, '')", [key]);
        await waitForNextTick();
      }
    });
  }

  async function selectKeys() {
    const rows = await database.runTask((current) =>
      current.getAllAsync('SELECT key FROM Metadata ORDER BY key', []),
    );
    return rows.map(({ key }) => key);
  }

  test('a failure rolls back earlier writes', async () => {
    await expect(insertKeys('a', 'b', 'a')).rejects.toThrow('UNIQUE constraint failed');
    expect(await selectKeys()).toEqual([]);
  });

  test('overlapping transactions and reads run in call order', async () => {
    const [, keysAfterFirst, , keysAfterSecond] = await Promise.all([
      insertKeys('a', 'b'),
      selectKeys(),
      insertKeys('c', 'd'),
      selectKeys(),
    ]);
    expect(keysAfterFirst).toEqual(['a', 'b']);
    expect(keysAfterSecond).toEqual(['a', 'b', 'c', 'd']);
  });

  test('a failure does not affect overlapping transactions', async () => {
    await Promise.allSettled([insertKeys('a'), insertKeys('b', 'b'), insertKeys('c')]);
    expect(await selectKeys()).toEqual(['a', 'c']);
  });

  test('a full disk is reported as the cause, not the failed rollback', async () => {
    await database.runTask((current) => current.execAsync('PRAGMA max_page_count = 1'));
    await expect(insertKeys('a'.repeat(100_000))).rejects.toThrow('database or disk is full');
  });
});
