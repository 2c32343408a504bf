import {
  ANDROID_DATABASE_PATH,
  IOS_DOCUMENT_PATH,
  open,
} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

// AppDelegate excludes Documents from backup. The library's default, Library, would be backed up.
const DIRECTORY =
  Platform.OS === 'ios' ? IOS_DOCUMENT_PATH : ANDROID_DATABASE_PATH;

const CACHE_SIZE_KIB = 32_000;

/** @returns {Promise<import('../services').Database>} */
export async function openDatabase(name) {
  const connection = open({name: `${name}.sqlite`, location: DIRECTORY});
  await connection.execute('PRAGMA journal_mode = WAL');
  // An outbox item is removed once its result is committed, so a commit must survive power loss.
  await connection.execute('PRAGMA synchronous = FULL');
  // A pulled page changes more than the default 2 MB cache holds, which doubles the bytes written.
  await connection.execute(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
  // On iOS, the journal of a statement with many rows would otherwise go to a file.
  await connection.execute('PRAGMA temp_store = MEMORY');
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
