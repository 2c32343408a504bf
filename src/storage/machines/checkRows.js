// Each statement covers any number of machines, and reads no check but those that it returns.

const SELECT_LAST_CHECKS = `
  SELECT machine.value AS machineId, check_kind.value AS kind, (
    SELECT sort_key FROM records INDEXED BY records_by_parent_kind
    WHERE entity = 'checklistRun' AND parent_id = machine.value AND kind = check_kind.value
      AND status = 'submitted' AND is_deleted = 0
    ORDER BY sort_key DESC LIMIT 1
  ) AS submittedAt
  FROM json_each(?) AS machine, json_each(?) AS check_kind`;

// A release that the server refused clears nothing.
const SELECT_UNRELEASED_FAILURES = `
  SELECT machine.value AS machineId, run.id AS runId
  FROM json_each(?) AS machine
  CROSS JOIN records AS run INDEXED BY records_with_amount_by_parent
  WHERE run.entity = 'checklistRun' AND run.parent_id = machine.value
    AND run.status = 'submitted' AND run.amount <> 0
    AND run.id NOT IN (
      SELECT released_run.value
      FROM records AS maintenance INDEXED BY records_by_parent_kind,
        json_each(coalesce(maintenance.local_data, maintenance.server_data), '$.releasedRunIds') AS released_run
      WHERE maintenance.entity = 'maintenance' AND maintenance.parent_id = machine.value
        AND maintenance.kind = 'release' AND maintenance.sync_state <> 'failed'
    )`;

/**
 * @param {import('../../services').Database} database
 * @returns {Promise<{machineId: string, kind: string, submittedAt: string | null}[]>}
 *   One row for each machine and kind.
 */
export function listLastChecks(database, machineIds, kinds) {
  return database.queryRows(SELECT_LAST_CHECKS, [
    JSON.stringify(machineIds),
    JSON.stringify(kinds),
  ]);
}

/**
 * Lists the checks with a failed critical item that no release names.
 *
 * @param {import('../../services').Database} database
 * @returns {Promise<{machineId: string, runId: string}[]>}
 */
export function listUnreleasedFailures(database, machineIds) {
  return database.queryRows(SELECT_UNRELEASED_FAILURES, [
    JSON.stringify(machineIds),
  ]);
}
