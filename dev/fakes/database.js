import {throwIfStorageFull} from './deviceState';

function runTransaction(connection, statements) {
  const preparedBySql = new Map();
  connection.run('BEGIN');
  try {
    for (const [sql, parameters] of statements) {
      if (!preparedBySql.has(sql)) {
        preparedBySql.set(sql, connection.prepare(sql));
      }
      preparedBySql.get(sql).run(parameters);
    }
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  } finally {
    preparedBySql.forEach(statement => statement.free());
  }
}

/**
 * Opens SQLite through sql.js, and writes the whole database to `disk`, if given, after each commit.
 *
 * @returns {Promise<import('../../src/services').Database>}
 */
export async function openFakeDatabase({sqlJs, disk, device}, name) {
  const diskKey = `database/${name}`;
  const connection = new sqlJs.Database(await disk?.get(diskKey));
  return {
    async queryRows(sql, parameters) {
      const statement = connection.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      statement.free();
      return rows;
    },
    async executeBatch(statements) {
      if (statements.length > 0) {
        throwIfStorageFull(device);
        runTransaction(connection, statements);
        await disk?.set(diskKey, connection.export());
      }
    },
    async deleteDatabase() {
      connection.close();
      await disk?.del(diskKey);
    },
  };
}
