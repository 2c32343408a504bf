import {AppError} from '@domain/AppError';
import {HOUR_MS} from '@domain/calendar';
import {getExtension, MAX_MEDIA_BYTES} from '@domain/media';
import {createId} from '@utils/ids';

// Eviction order needs no finer resolution, and most reads then cause no write.
const USE_RESOLUTION_MS = 24 * HOUR_MS;

/** One user's photos, signatures and data sheets. A row in `media_files` marks a file as complete. */
export class MediaStore {
  /**
   * @param {import('../services').Services} services
   * @param {import('../services').Database} database
   * @param {string} directory
   */
  constructor({files, clock}, database, directory) {
    this.files = files;
    this.clock = clock;
    this.database = database;
    this.directory = directory;
    /** The keys of the files that the server does not have. */
    this.unsentKeys = new Set();
  }

  async loadUnsentKeys() {
    const rows = await this.database.queryRows(
      'SELECT key FROM media_files WHERE is_uploaded = 0',
    );
    this.unsentKeys = new Set(rows.map(row => row.key));
  }

  getPath(key) {
    return `${this.directory}/${key}`;
  }

  /**
   * @param {import('../services').PickedFile} file
   * @returns {Promise<string>} The new key.
   */
  async addPickedFile({uri, mimeType, sizeBytes}) {
    const extension = getExtension(mimeType);
    if (!extension) {
      throw new AppError(
        'unsupported_media',
        `mimeType is ${mimeType}, expected JPEG, PNG or PDF`,
      );
    }
    if (sizeBytes > MAX_MEDIA_BYTES) {
      throw new AppError(
        'media_too_large',
        `sizeBytes is ${sizeBytes}, expected at most ${MAX_MEDIA_BYTES}`,
      );
    }
    return this.addUnsentFile(extension, path =>
      this.files.moveFile(uri, path),
    );
  }

  /** @returns {Promise<string>} The new key. */
  addSignature(pngBase64) {
    return this.addUnsentFile('png', path =>
      this.files.writeBase64(path, pngBase64),
    );
  }

  async addUnsentFile(extension, writeFile) {
    const key = `${createId()}.${extension}`;
    try {
      await writeFile(this.getPath(key));
      await this.insertRow(key, {isUploaded: false});
    } catch (error) {
      throw new AppError('storage_failed', error.message);
    }
    this.unsentKeys.add(key);
    return key;
  }

  async insertRow(key, {isUploaded}) {
    const sizeBytes = await this.files.getSize(this.getPath(key));
    await this.database.executeBatch([
      [
        'INSERT OR REPLACE INTO media_files (key, size_bytes, is_uploaded, is_own, used_at) VALUES (?, ?, ?, ?, ?)',
        [
          key,
          sizeBytes,
          Number(isUploaded),
          Number(!isUploaded),
          this.clock.now(),
        ],
      ],
    ]);
  }

  async markUploaded(key) {
    await this.database.executeBatch([
      ['UPDATE media_files SET is_uploaded = 1 WHERE key = ?', [key]],
    ]);
    this.unsentKeys.delete(key);
  }

  async markUnsent(keys) {
    await this.database.executeBatch(
      keys.map(key => [
        'UPDATE media_files SET is_uploaded = 0 WHERE key = ?',
        [key],
      ]),
    );
    keys.forEach(key => this.unsentKeys.add(key));
  }

  /** @returns {Promise<{key: string, isOwn: 0 | 1}[]>} `isOwn` is 1 for a file that was added on this phone. */
  listFiles() {
    return this.database.queryRows(
      'SELECT key, is_own AS isOwn FROM media_files',
    );
  }

  async hasFile(key) {
    const rows = await this.database.queryRows(
      'SELECT 1 FROM media_files WHERE key = ?',
      [key],
    );
    return rows.length > 0;
  }

  /** Postpones the file's eviction. It never rejects, so that a full phone still shows its files. */
  async markUsed(key) {
    const now = this.clock.now();
    const rows = await this.database.queryRows(
      'SELECT key FROM media_files WHERE key = ? AND used_at < ?',
      [key, now - USE_RESOLUTION_MS],
    );
    await this.database
      .executeBatch(
        rows.map(() => [
          'UPDATE media_files SET used_at = ? WHERE key = ?',
          [now, key],
        ]),
      )
      .catch(() => {});
  }

  async deleteFiles(keys) {
    await this.database.executeBatch(
      keys.map(key => ['DELETE FROM media_files WHERE key = ?', [key]]),
    );
    for (const key of keys) {
      this.unsentKeys.delete(key);
      await this.files.deletePath(this.getPath(key));
    }
  }

  deleteDirectory() {
    return this.files.deletePath(this.directory);
  }
}
