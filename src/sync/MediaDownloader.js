import {getMimeType} from '@domain/media';
import {isContentError} from './requestErrors';

// Data sheets come first, then the newest records. Other people's photos load when they are opened.
const SELECT_MISSING_KEYS = `
  SELECT offline_key AS key FROM records
  WHERE offline_key IS NOT NULL
    AND offline_key NOT IN (SELECT key FROM media_files)
    AND (offline_key NOT LIKE '%.jpg' OR user_id IS NULL OR user_id = ?)
  ORDER BY offline_key LIKE '%.pdf' DESC, sort_key DESC`;

/** Brings files from the server into the media store. */
export class MediaDownloader {
  /** @param {import('./Workspace').Workspace} workspace */
  constructor(workspace) {
    this.workspace = workspace;
    this.pendingLoads = new Map();
  }

  /** Resolves to the path of the file, after downloading it if it is not on the phone. */
  loadFile(key) {
    if (!this.pendingLoads.has(key)) {
      this.pendingLoads.set(
        key,
        this.downloadIfMissing(key).finally(() =>
          this.pendingLoads.delete(key),
        ),
      );
    }
    return this.pendingLoads.get(key);
  }

  /** Downloads the files that must be available without coverage. */
  async downloadOfflineFiles() {
    const {database, userId} = this.workspace;
    for (const {key} of await database.queryRows(SELECT_MISSING_KEYS, [
      userId,
    ])) {
      try {
        await this.loadFile(key);
      } catch (error) {
        if (!isContentError(error)) {
          throw error;
        }
      }
    }
  }

  async downloadIfMissing(key) {
    const {api, events, media} = this.workspace;
    const path = media.getPath(key);
    if (await media.hasFile(key)) {
      await media.markUsed(key);
    } else {
      await api.downloadFile({
        urlPath: `/media/${key}`,
        path,
        mimeType: getMimeType(key),
      });
      await media.insertRow(key, {isUploaded: true});
      events.emit('changed', ['media']);
    }
    return path;
  }
}
