import {isDeepStrictEqual} from 'node:util';

/** @typedef {{entity: string, recordId: string, userId: string, isDelete: boolean, superseded: boolean, record: object}} Revision */

/** @returns {Promise<Revision[]>} Every write that the server has stored, oldest first. Role changes are left out. */
export async function readRevisions({pool}) {
  const {rows} = await pool.query(`
    SELECT entity, record_id AS "recordId", user_id AS "userId", op = 'delete' AS "isDelete", superseded, record
    FROM record_revisions WHERE entity <> 'user' ORDER BY sequence_number`);
  return rows;
}

/** @returns {Promise<Map<string, object>>} What a new phone of the user would receive, by `entity/id`. */
export async function pullAllRecords(simulation, phone) {
  const response = await simulation.sendDirectly(phone, {path: '/sync?since='});
  return new Map(
    Object.entries(JSON.parse(response.body).changes).flatMap(
      ([entity, {records}]) =>
        records.map(record => [`${entity}/${record.id}`, record]),
    ),
  );
}

export function hasValues(record, values = {}) {
  return Object.entries(values).every(([field, value]) =>
    isDeepStrictEqual(record?.[field], value),
  );
}
