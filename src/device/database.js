import {
  ANDROID_DATABASE_PATH,
  IOS_DOCUMENT_PATH,
  open,
} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

// AppDelegate excludes Documents from backup. The library's default, Library, would be backed up.
const DIRECTORY =
  Platform.OS === 'ios' ? IOS_DOCUMENT_PATH : ANDROID_DATABASE_PATH;

/** @returns {Promise<import('../services').Database>} */
export async function openDatabase(name) {
  const connection = open({name: `${name}.sqlite`, location: DIRECTORY});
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
