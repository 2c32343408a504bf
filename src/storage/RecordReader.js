import {buildSelection, FILTER_COLUMNS} from './recordQuery';
import {readServerCopy} from './recordRows';

/**
 * Selects displayed records by their `RecordIndex`. A filter takes one value or a list of values,
 * and is ignored if undefined.
 *
 * @typedef {object} RecordQuery
 * @property {string} entity
 * @property {string | string[]} [id]
 * @property {string | string[]} [userId]
 * @property {string | string[]} [projectId]
 * @property {string | string[]} [parentId]
 * @property {string | string[]} [sourceId]
 * @property {string | string[]} [assigneeId]
 * @property {string | string[]} [status]
 * @property {string | string[]} [kind]
 * @property {string} [from] The lowest sort key.
 * @property {string} [before] The sort key at which the range ends, exclusive.
 * @property {string} [search] Words that the search text must all contain.
 * @property {boolean} [hasAmount] Selects records whose amount is not 0.
 * @property {boolean} [isDescending]
 * @property {number} [limit]
 * @property {PagePosition} [after]
 */

/** @typedef {[sortKey: string, id: string]} PagePosition */

const RECORD_COLUMNS = 'coalesce(local_data, server_data) AS data, sync_state';
const SELECT_RECORD = `SELECT ${RECORD_COLUMNS} FROM records WHERE entity = ? AND id = ? AND is_deleted = 0`;

function parseRow(row) {
  const record = JSON.parse(row.data);
  record.syncState = row.sync_state;
  return record;
}

/** Reads displayed records. Each has `syncState`: `synced`, `pending` or `failed`. */
export class RecordReader {
  /** @param {import('../services').Database} database */
  constructor(database) {
    this.database = database;
  }

  async getRecord(entity, id) {
    const [row] = id
      ? await this.database.queryRows(SELECT_RECORD, [entity, id])
      : [];
    return row ? parseRow(row) : null;
  }

  /** Returns the record as the server last reported it, or null. */
  async getServerRecord(entity, id) {
    return (await readServerCopy(this.database, entity, id)).record;
  }

  /** @param {RecordQuery} query */
  async findRecord(query) {
    const [record] = await this.listRecords({...query, limit: 1});
    return record ?? null;
  }

  /** @param {RecordQuery} query */
  async listRecords(query) {
    return (await this.readPage(query)).records;
  }

  /**
   * Lists the ids of the records of `query` without parsing the records.
   *
   * @param {RecordQuery} query
   * @returns {Promise<string[]>}
   */
  async listIds(query) {
    return (await this.readSortedRows('id', query)).map(row => row.id);
  }

  /**
   * @param {RecordQuery} query
   * @returns {Promise<{records: object[], next: PagePosition | null}>}
   */
  async readPage(query) {
    const rows = await this.readSortedRows(
      `${RECORD_COLUMNS}, sort_key, id`,
      query,
    );
    const lastRow = rows.length === query.limit ? rows.at(-1) : null;
    return {
      records: rows.map(parseRow),
      next: lastRow && [lastRow.sort_key, lastRow.id],
    };
  }

  /**
   * @param {RecordQuery} query
   * @returns {Promise<{count: number, totalAmount: number}>}
   */
  async summarizeRecords(query) {
    const {sql, parameters} = buildSelection(query);
    const [{count, totalAmount}] = await this.database.queryRows(
      `SELECT count(*) AS count, total(amount) AS totalAmount ${sql}`,
      parameters,
    );
    return {count, totalAmount};
  }

  /**
   * Summarizes the records of `query` for each combination of the values of `filters`.
   *
   * @param {RecordQuery} query
   * @param {(keyof typeof FILTER_COLUMNS)[]} filters Each result has these as members too.
   * @returns {Promise<{count: number, totalAmount: number}[]>}
   */
  summarizeGroups(query, filters) {
    const {sql, parameters} = buildSelection(query);
    const columns = filters.map(name => `${FILTER_COLUMNS[name]} AS ${name}`);
    return this.database.queryRows(
      `SELECT ${columns}, count(*) AS count, total(amount) AS totalAmount
       ${sql} GROUP BY ${filters}`,
      parameters,
    );
  }

  readSortedRows(columns, query) {
    const {sql, parameters} = buildSelection(query);
    const direction = query.isDescending ? 'DESC' : 'ASC';
    return this.database.queryRows(
      `SELECT ${columns} ${sql} ORDER BY sort_key ${direction}, id ${direction} LIMIT ?`,
      [...parameters, query.limit ?? -1],
    );
  }
}
