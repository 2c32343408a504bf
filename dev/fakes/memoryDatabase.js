/**
 * Wraps a sql.js connection without writing it to a disk, which takes longer than any statement
 * once the database is large. Like op-sqlite, it prepares each statement of a batch separately.
 *
 * @param {import('sql.js').Database} connection
 * @returns {import('../../src/services').Database}
 */
export function createMemoryDatabase(connection) {
  return {
    async queryRows(sql, parameters) {
      const [{columns, values} = {values: []}] = connection.exec(
        sql,
        parameters,
      );
      return values.map(row =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(statement => connection.run(...statement));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
    deleteDatabase: async () => connection.close(),
  };
}
