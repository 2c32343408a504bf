import {getMimeType} from '@domain/media';
import {processMissingOfflineKeys} from '@storage/offlineKeys';
import {isContentError} from './requestErrors';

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
  downloadOfflineFiles() {
    return processMissingOfflineKeys(this.workspace, keys =>
      this.downloadFiles(keys),
    );
  }

  /** Skips a file that the server refuses, and resolves to whether all were stored. */
  async downloadFiles(keys) {
    let isComplete = true;
    for (const key of keys) {
      try {
        await this.loadFile(key);
      } catch (error) {
        if (!isContentError(error)) {
          throw error;
        }
        isComplete = false;
      }
    }
    return isComplete;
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
