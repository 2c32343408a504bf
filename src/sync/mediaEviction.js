import {getOsloDate, HOUR_MS} from '@domain/calendar';
import {buildSyncValueStatement, readSyncValue} from '@storage/syncValues';
import {listStrings} from './references';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const ABANDONED_FILE_AGE_MS = 30 * 24 * HOUR_MS;

const IS_NOT_OFFLINE_FILE =
  'key NOT IN (SELECT offline_key FROM records WHERE offline_key IS NOT NULL)';

const SELECT_KEYS_OVER_LIMIT = `
  SELECT key FROM (
    SELECT key, sum(size_bytes) OVER (ORDER BY used_at DESC, key) AS running_bytes
    FROM media_files
    WHERE is_uploaded = 1 AND ${IS_NOT_OFFLINE_FILE}
  ) WHERE running_bytes > ?`;

const SELECT_OLD_UNSENT_KEYS = `
  SELECT key FROM media_files WHERE is_uploaded = 0 AND used_at < ? AND ${IS_NOT_OFFLINE_FILE}`;

async function collectUnsentStrings({drafts, outbox}) {
  const draftValues = await Promise.all(
    (await drafts.listKeys()).map(drafts.readValue),
  );
  return new Set(listStrings([draftValues, outbox.listItems()]));
}

/**
 * Deletes the least recently used downloads beyond `maxCacheBytes`, and old photos that were taken
 * but never saved. Offline files, and the files of drafts and outbox items, always stay.
 *
 * @param {import('./Workspace').Workspace} workspace
 */
export async function evictMedia(workspace, maxCacheBytes = MAX_CACHE_BYTES) {
  const {database, media, services} = workspace;
  const rows = [
    ...(await database.queryRows(SELECT_KEYS_OVER_LIMIT, [maxCacheBytes])),
    ...(await database.queryRows(SELECT_OLD_UNSENT_KEYS, [
      services.clock.now() - ABANDONED_FILE_AGE_MS,
    ])),
  ];
  if (rows.length > 0) {
    const unsentStrings = await collectUnsentStrings(workspace);
    await media.deleteFiles(
      rows.map(row => row.key).filter(key => !unsentStrings.has(key)),
    );
  }
}

/** Runs `evictMedia`, which reads every file's row, unless it has run today. */
export async function evictMediaDaily(workspace) {
  const {database, services} = workspace;
  const today = getOsloDate(services.clock.now());
  if ((await readSyncValue(database, 'mediaEvictedOn')) !== today) {
    await evictMedia(workspace);
    await database.executeBatch([
      buildSyncValueStatement('mediaEvictedOn', today),
    ]);
  }
}
