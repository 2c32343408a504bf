import {hasValues} from './serverState';
import {describeWrite} from './writeChecks';

/** Returns the pushed items, with their results, that the app sent back after the restore by itself. */
function listResends({network, restoreScenario}) {
  return network.pushes
    .slice(restoreScenario.earlierPushCount)
    .flatMap(({items, results}) =>
      items.map((item, index) => ({...item, result: results[index]})),
    )
    .filter(item => item.payload.writeNumber === undefined);
}

/** Returns the writes whose marker or delete was current on the server, and is not in the backup. */
function listLostWrites({ledger, restoreScenario}, backupRevisions) {
  const {earlierWriteCount, lostRevisions} = restoreScenario;
  return ledger.writes.slice(0, earlierWriteCount).filter(write => {
    const revision = lostRevisions.findLast(
      ({recordId, superseded}) => recordId === write.record.id && !superseded,
    );
    if (!revision || write.result !== 'applied') {
      return false;
    }
    return revision.isDelete
      ? write.isDelete
      : write.marker &&
          hasValues(revision.record, write.marker) &&
          !backupRevisions.some(({record}) => hasValues(record, write.marker));
  });
}

/** A phone cannot send back a record that its user could no longer read, or has since saved again. */
function isExcused({ledger, restoreScenario}, write) {
  const {phone, record, isDelete, number} = write;
  const {earlierProblemCount, recordIdsByPhone} = restoreScenario;
  return (
    (!isDelete && !recordIdsByPhone.get(phone).has(record.id)) ||
    ledger.shownProblems
      .slice(earlierProblemCount)
      .some(shown => shown.phone === phone && shown.recordId === record.id) ||
    ledger.writes
      .slice(number + 1)
      .filter(later => later.phone === phone && later.record.id === record.id)
      .some(later => later.isDelete || !hasValues(later.record, write.marker))
  );
}

function isSentBack(
  {network, restoreScenario},
  write,
  laterRevisions,
  records,
) {
  if (!write.isDelete) {
    return laterRevisions.some(
      ({record, superseded}) => !superseded && hasValues(record, write.marker),
    );
  }
  return (
    !records.has(`${write.entity}/${write.record.id}`) ||
    network.pushes
      .slice(restoreScenario.earlierPushCount)
      .flatMap(push => push.items)
      .some(
        ({op, payload}) => op === 'delete' && payload.id === write.record.id,
      )
  );
}

/** Checks that the work that a restore lost is back or shown, and that it replaced no later work. */
export function checkRecovery(simulation, revisions, records) {
  const {ledger, restoreScenario, statistics} = simulation;
  const {backupRevisionCount, earlierWriteCount} = restoreScenario;
  const backupRevisions = revisions.slice(0, backupRevisionCount);
  const laterRevisions = revisions.slice(backupRevisionCount);
  const violations = [];
  for (const write of listLostWrites(simulation, backupRevisions)) {
    if (isSentBack(simulation, write, laterRevisions, records)) {
      statistics.addCount('write lost by a restore: sent back');
    } else if (isExcused(simulation, write)) {
      statistics.addCount(
        'write lost by a restore: shown, rewritten or unreadable',
      );
    } else {
      violations.push(`${describeWrite(write)} was not sent back`);
    }
  }
  // A clock-out applies whatever its time.
  const replacedRecords = listResends(simulation)
    .map(({result}) => result.replaced)
    .filter(record => record && record.status !== 'running');
  const overwrittenWrites = ledger.writes
    .slice(earlierWriteCount)
    .filter(
      ({marker}) =>
        marker && replacedRecords.some(record => hasValues(record, marker)),
    );
  return [
    ...violations,
    ...overwrittenWrites.map(
      write => `${describeWrite(write)} was replaced by older work`,
    ),
  ];
}
