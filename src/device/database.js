import {open} from '@op-engineering/op-sqlite';

/** @returns {Promise<import('../services').Database>} */
export async function openDatabase(name) {
  const connection = open({name: `${name}.sqlite`});
  await connection.execute('PRAGMA journal_mode = WAL');
  // An outbox item is removed once its result is committed, so a commit must survive power loss.
  await connection.execute('PRAGMA synchronous = FULL');
  return {
    queryRows: async (sql, parameters) =>
      (await connection.execute(sql, parameters)).rows,
    async executeBatch(statements) {
      // The library rejects an empty batch.
      if (statements.length > 0) {
        await connection.executeBatch(statements);
      }
    },
    deleteDatabase: async () => connection.delete(),
  };
}
