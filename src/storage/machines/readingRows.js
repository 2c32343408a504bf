const SELECT_LATEST_WITH_FIELD = `
  SELECT coalesce(local_data, server_data) AS data FROM records INDEXED BY records_by_parent_id
  WHERE entity = ? AND parent_id = ? AND is_deleted = 0 AND status IS NOT 'draft'
    AND json_extract(data, ?) IS NOT NULL
  ORDER BY sort_key DESC LIMIT 1`;

/**
 * Resolves to the machine's latest record of `entity` that has a value in `field`, or undefined.
 *
 * @param {import('../../services').Database} database
 */
export async function findLatestReading(database, {machineId, entity, field}) {
  const [row] = await database.queryRows(SELECT_LATEST_WITH_FIELD, [
    entity,
    machineId,
    `$.${field}`,
  ]);
  return row && JSON.parse(row.data);
}
