/**
 * Something that sync decided and the user should see.
 *
 * @typedef {object} Notice
 * @property {string} id Derived from the id of the outbox item.
 * @property {'superseded' | 'replaced' | 'partlyApplied' | 'reviewRefused'} kind
 * @property {string} entity
 * @property {object} ownRecord What this phone sent.
 * @property {boolean} isOwnDelete Set if this phone deleted `ownRecord`.
 * @property {object} [otherRecord] What the other user or phone wrote. Absent if they deleted it.
 * @property {{code: string}} [error]
 */

/** @param {Notice} notice */
export function buildNoticeStatement(notice) {
  return [
    'INSERT OR REPLACE INTO notices VALUES (?, ?)',
    [notice.id, JSON.stringify(notice)],
  ];
}

/** @returns {Promise<Notice[]>} Newest first. */
export async function listNotices(database) {
  const rows = await database.queryRows(
    'SELECT data FROM notices ORDER BY rowid DESC',
  );
  return rows.map(row => JSON.parse(row.data));
}

export function deleteNotice(database, id) {
  return database.executeBatch([['DELETE FROM notices WHERE id = ?', [id]]]);
}
