import {listSearchTerms} from '@domain/text';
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

const FILTER_COLUMNS = {
  id: 'id',
  userId: 'user_id',
  projectId: 'project_id',
  parentId: 'parent_id',
  sourceId: 'source_id',
  assigneeId: 'assignee_id',
  status: 'status',
  kind: 'kind',
};

function buildCondition(query) {
  const conditions = [['entity = ? AND is_deleted = 0', query.entity]];
  for (const [filter, column] of Object.entries(FILTER_COLUMNS)) {
    if (query[filter] !== undefined) {
      const values = [query[filter]].flat();
      conditions.push([`${column} IN (${values.map(() => '?')})`, ...values]);
    }
  }
  if (query.from) {
    conditions.push(['sort_key >= ?', query.from]);
  }
  if (query.before) {
    conditions.push(['sort_key < ?', query.before]);
  }
  if (query.after) {
    const operator = query.isDescending ? '<' : '>';
    conditions.push([`(sort_key, id) ${operator} (?, ?)`, ...query.after]);
  }
  if (query.hasAmount) {
    conditions.push(['amount <> 0']);
  }
  for (const term of listSearchTerms(query.search)) {
    conditions.push(['instr(search_text, ?) > 0', term]);
  }
  return {
    sql: conditions.map(([sql]) => sql).join(' AND '),
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

function parseRow(row) {
  return {...JSON.parse(row.data), syncState: row.sync_state};
}

/** Reads displayed records. Each has `syncState`: `synced`, `pending` or `failed`. */
export class RecordReader {
  /** @param {import('../services').Database} database */
  constructor(database) {
    this.database = database;
  }

  async getRecord(entity, id) {
    const [record] = id ? await this.listRecords({entity, id}) : [];
    return record ?? null;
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
   * @param {RecordQuery} query
   * @returns {Promise<{records: object[], next: PagePosition | null}>}
   */
  async readPage(query) {
    const {sql, parameters} = buildCondition(query);
    const direction = query.isDescending ? 'DESC' : 'ASC';
    // The unary plus makes SQLite look ids up by primary key instead of scanning in sort order.
    const sortColumn = query.id === undefined ? 'sort_key' : '+sort_key';
    const rows = await this.database.queryRows(
      `SELECT coalesce(local_data, server_data) AS data, sync_state, sort_key, id FROM records
       WHERE ${sql} ORDER BY ${sortColumn} ${direction}, id ${direction} LIMIT ?`,
      [...parameters, query.limit ?? -1],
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
    const {sql, parameters} = buildCondition(query);
    const [{count, totalAmount}] = await this.database.queryRows(
      `SELECT count(*) AS count, total(amount) AS totalAmount FROM records WHERE ${sql}`,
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
    const {sql, parameters} = buildCondition(query);
    const columns = filters.map(name => `${FILTER_COLUMNS[name]} AS ${name}`);
    return this.database.queryRows(
      `SELECT ${columns}, count(*) AS count, total(amount) AS totalAmount FROM records
       WHERE ${sql} GROUP BY ${filters}`,
      parameters,
    );
  }
}
