import {HOUR_MS} from '@domain/calendar';
import {listStrings} from './references';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const ABANDONED_FILE_AGE_MS = 30 * 24 * HOUR_MS;

const SELECT_KEYS_OVER_LIMIT = `
  SELECT key FROM (
    SELECT key, sum(size_bytes) OVER (ORDER BY used_at DESC, key) AS running_bytes
    FROM media_files
    WHERE is_uploaded = 1 AND NOT EXISTS (SELECT 1 FROM records WHERE offline_key = key)
  ) WHERE running_bytes > ?`;

const SELECT_OLD_UNSENT_KEYS =
  'SELECT key FROM media_files WHERE is_uploaded = 0 AND used_at < ?';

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
