// The oracle imports nothing from the app. It compares the ledger with the server's change
// history, with fresh pulls, and with what each phone would display.
import {checkMedia} from './mediaChecks';
import {checkAgreement, checkOutboxIsDisplayed} from './phoneChecks';
import {checkRecovery} from './restoreChecks';
import {hasValues, pullAllRecords, readRevisions} from './serverState';
import {
  checkStoredRecords,
  classifyWrites,
  describeWrite,
  listSurplusRevisions,
} from './writeChecks';

async function markShownProblems({ledger, phones}) {
  for (const phone of phones) {
    for (const {lastError, payload} of phone.listLatestItems()) {
      if (lastError) {
        ledger.markShown(phone, payload, 'failed');
      }
    }
    for (const {ownRecord, kind} of await phone.listNotices()) {
      ledger.markShown(phone, ownRecord, kind);
    }
  }
}

/** After a restore, a record that existed before it may be written again by sending it back. */
function listPossibleResends({ledger, restoreScenario}, revisions) {
  if (!restoreScenario) {
    return [];
  }
  const earlierIds = ledger.writes
    .slice(0, restoreScenario.earlierWriteCount)
    .map(write => write.record.id);
  return revisions
    .slice(restoreScenario.backupRevisionCount)
    .filter(revision => earlierIds.includes(revision.recordId));
}

function checkWrites(simulation, revisions) {
  const {ledger, restoreScenario, statistics} = simulation;
  const history = [...(restoreScenario?.lostRevisions ?? []), ...revisions];
  const savedWrites = ledger.writes.filter(
    ({outcome}) => outcome === 'succeeded',
  );
  classifyWrites(savedWrites, history);
  const possibleResends = listPossibleResends(simulation, revisions);
  for (const {entity, result} of savedWrites) {
    statistics.addCount(`entity written: ${entity}`);
    statistics.addCount(`saved write: ${result}`);
  }
  return [
    ...savedWrites
      .filter(({result}) => result === 'lost')
      .map(write => `${describeWrite(write)} is lost`),
    ...listSurplusRevisions(
      savedWrites,
      history.filter(revision => !possibleResends.includes(revision)),
    ).map(
      ({entity, recordId}) =>
        `${entity} ${recordId} was written more often than it was saved`,
    ),
    ...ledger.writes
      .filter(({outcome, marker}) => outcome === 'failed' && marker)
      .filter(({marker}) =>
        history.some(({record}) => hasValues(record, marker)),
      )
      .map(
        write => `${describeWrite(write)} was sent although its save failed`,
      ),
  ];
}

/**
 * @param {import('../Simulation').Simulation} simulation
 * @returns {Promise<string[]>} The violations of the sync guarantee.
 */
export async function checkFinalState(simulation) {
  const {ledger, phones, restoreScenario, server} = simulation;
  await markShownProblems(simulation);
  const revisions = await readRevisions(server);
  const pulls = await Promise.all(
    phones.map(phone => pullAllRecords(simulation, phone)),
  );
  const [allRecords] = pulls;
  const violations = [
    ...checkWrites(simulation, revisions),
    ...checkStoredRecords(ledger.writes, revisions, allRecords),
    ...(restoreScenario
      ? checkRecovery(simulation, revisions, allRecords)
      : []),
    ...(await checkMedia(simulation, allRecords)),
  ];
  for (const [index, phone] of phones.entries()) {
    violations.push(
      ...(await checkOutboxIsDisplayed(phone)),
      ...(await checkAgreement(phone, pulls[index])),
    );
  }
  return violations;
}
