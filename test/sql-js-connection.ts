import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** Real SQLite in memory, behind the SqlConnection interface. fileBytes is an existing database. */
export async function createSqlJsConnection(fileBytes?) {
  const { Database } = await sqlJsPromise;
  const sqlite = new Database(fileBytes);
  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      sqlite.run(sql, params);
      return { changes: sqlite.getRowsModified() };
    },
    async getAllAsync(sql, params = []) {
      const statement = sqlite.prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    // The data outlives closeAsync, as a file would, so that a test can reopen it.
    async closeAsync() {},
    exportFile: () => sqlite.export(),
    dispose: () => sqlite.close(),
  };
}
