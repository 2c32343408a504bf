import {HOUR_MS} from '@domain/calendar';

const RETENTION_MS = 90 * 24 * HOUR_MS;

/**
 * This phone's last write of a record that the server accepted. After a restore it tells
 * which of the lost changes were made here, and when.
 *
 * @typedef {object} AcceptedWrite
 * @property {string} entity
 * @property {string} id The id of the record.
 * @property {string} modifiedAt
 * @property {number} [version] The record's version after the write.
 * @property {object} [deletedRecord] Set if the write was a delete.
 */

/**
 * Returns the statements that store `writes` and delete the expired ones.
 *
 * @param {AcceptedWrite[]} writes
 * @returns {import('../services').Statement[]}
 */
export function buildAcceptedWriteStatements(writes, now) {
  return [
    ...writes.map(({entity, id, ...data}) => [
      'INSERT OR REPLACE INTO accepted_writes VALUES (?, ?, ?, ?)',
      [entity, id, now, JSON.stringify(data)],
    ]),
    ['DELETE FROM accepted_writes WHERE accepted_at < ?', [now - RETENTION_MS]],
  ];
}

/** @returns {Promise<AcceptedWrite[]>} Oldest first. */
export async function listAcceptedWrites(database) {
  const rows = await database.queryRows(
    'SELECT entity, id, data FROM accepted_writes ORDER BY rowid',
  );
  return rows.map(({entity, id, data}) => ({entity, id, ...JSON.parse(data)}));
}
