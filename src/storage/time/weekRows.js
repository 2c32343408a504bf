// One index lookup for each user, which reads none of their entries.
const SELECT_USERS_WITHOUT_ENTRIES = `
  SELECT id FROM records AS employee INDEXED BY records_by_status
  WHERE entity = 'user' AND status = 'active' AND NOT EXISTS (
    SELECT 1 FROM records INDEXED BY records_by_user_id
    WHERE entity = 'timeEntry' AND user_id = employee.id AND is_deleted = 0
      AND sort_key >= ? AND sort_key < ?
  )`;

/**
 * Resolves to the ids of the active users who have no time entry in a range of instants.
 *
 * @param {import('../../services').Database} database
 */
export async function listUserIdsWithoutEntries(database, {from, before}) {
  const rows = await database.queryRows(SELECT_USERS_WITHOUT_ENTRIES, [
    from,
    before,
  ]);
  return rows.map(row => row.id);
}
