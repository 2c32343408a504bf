import {listDistinct} from '@utils/collections';
import {buildSyncValueStatement, readSyncValue} from './syncValues';

const SELECT_LAST_SEQUENCE = `
  SELECT max(sequence) AS lastSequence FROM records INDEXED BY records_with_offline_key
  WHERE offline_key IS NOT NULL`;

// Data sheets come first, then the newest records. Other people's photos load when they are opened.
const SELECT_MISSING_KEYS = `
  SELECT offline_key AS key FROM records INDEXED BY records_with_offline_key
  WHERE offline_key IS NOT NULL AND sequence > ?
    AND NOT EXISTS (SELECT 1 FROM media_files WHERE media_files.key = offline_key)
    AND (offline_key NOT LIKE '%.jpg' OR user_id IS NULL OR user_id = ?)
  ORDER BY offline_key LIKE '%.pdf' DESC, sort_key DESC`;

/**
 * Calls `downloadFiles` with the keys of the offline files that the phone lacks. Once it resolves
 * to true, which means that all were stored, later calls read only the rows written since.
 *
 * @param {{database: import('../services').Database, userId: string}} workspace
 * @param {(keys: string[]) => Promise<boolean>} downloadFiles
 */
export async function processMissingOfflineKeys(
  {database, userId},
  downloadFiles,
) {
  const downloadedSequence = Number(
    await readSyncValue(database, 'downloadedSequence'),
  );
  const [{lastSequence}] = await database.queryRows(SELECT_LAST_SEQUENCE);
  if (lastSequence === null || lastSequence <= downloadedSequence) {
    return;
  }
  const rows = await database.queryRows(SELECT_MISSING_KEYS, [
    downloadedSequence,
    userId,
  ]);
  if (await downloadFiles(listDistinct(rows.map(row => row.key)))) {
    await database.executeBatch([
      buildSyncValueStatement('downloadedSequence', String(lastSequence)),
    ]);
  }
}
