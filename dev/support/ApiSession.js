import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

const MAX_PUSH_ITEM_COUNT = 500;

/** A signed-in user of the public API, for seeding and for tests. Every refusal throws. */
export class ApiSession {
  static async logIn(apiUrl, email, password) {
    const session = new ApiSession(apiUrl);
    const login = await session.sendJson('POST', '/auth/login', {
      email,
      password,
    });
    session.accessToken = login.accessToken;
    session.user = login.user;
    return session;
  }

  constructor(apiUrl) {
    this.apiUrl = apiUrl;
    this.deviceId = randomUUID();
    this.accessToken = null;
    this.user = null;
  }

  /** @param {RequestInit} [options] */
  async sendRequest(path, options = {}) {
    const response = await fetch(this.apiUrl + path, {
      ...options,
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        ...options.headers,
      },
    });
    if (!response.ok) {
      throw new Error(
        `${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  }

  async sendJson(method, path, body) {
    const response = await this.sendRequest(path, {
      method,
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    return response.json();
  }

  /**
   * Pushes records, giving an id to those without one, and returns the server's copies.
   * `modifiedAt` dates the change back, as if it had been made offline.
   */
  async saveRecords(entity, records, {modifiedAt} = {}) {
    const sentAt = new Date().toISOString();
    const items = records.map(record => ({
      id: randomUUID(),
      entity,
      op: 'update',
      modifiedAt: modifiedAt ?? sentAt,
      baseVersion: record.version,
      payload: {id: randomUUID(), ...record},
    }));
    const saved = [];
    while (items.length > 0) {
      const {results} = await this.sendJson('POST', '/sync/push', {
        deviceId: this.deviceId,
        sentAt,
        items: items.splice(0, MAX_PUSH_ITEM_COUNT),
      });
      const refused = results.find(result => result.error);
      if (refused) {
        throw new Error(
          `${entity} was refused: ${JSON.stringify(refused.error)}`,
        );
      }
      saved.push(...results.map(result => result.record));
    }
    return saved;
  }

  async saveRecord(entity, record, options) {
    const [saved] = await this.saveRecords(entity, [record], options);
    return saved;
  }

  /** Uploads `content` and returns its key. `extension` is jpg, png or pdf. */
  async uploadMedia(extension, content) {
    const key = `${randomUUID()}.${extension}`;
    await this.sendRequest(`/media/${key}`, {method: 'PUT', body: content});
    return key;
  }

  /** Uploads a file of `dev/seed/media/` and returns its key. */
  async uploadSampleMedia(fileName) {
    const content = await readFile(`${__dirname}/../seed/media/${fileName}`);
    return this.uploadMedia(fileName.split('.').pop(), content);
  }

  /** Returns every record of `entity` that a first pull delivers. */
  async pullRecords(entity) {
    const records = [];
    let page = {cursor: '', hasMore: true};
    while (page.hasMore) {
      page = await this.sendJson('GET', `/sync?since=${page.cursor}`);
      records.push(...(page.changes[entity]?.records ?? []));
    }
    return records;
  }
}
