import {listUnmatched} from './matching';
import {hasValues} from './serverState';

const PARTIAL_NOTICE_KINDS = ['partlyApplied', 'superseded'];

export function describeWrite({
  number,
  phone,
  entity,
  record,
  isDelete,
  expected,
  marker,
}) {
  const values = isDelete ? 'delete' : JSON.stringify({...expected, ...marker});
  return `write ${number} of ${phone.name} to ${entity} ${record.id} (${values})`;
}

function couldCause(write, revision) {
  return (
    revision.recordId === write.record.id &&
    revision.userId === write.phone.userId &&
    revision.isDelete === Boolean(write.isDelete) &&
    (write.mayBePartial ||
      hasValues(revision.record, {...write.expected, ...write.marker}))
  );
}

/** The server stores nothing for the delete of a record that it lacks or has deleted. */
function isRedundantDelete(write, revisions) {
  const history = revisions.filter(
    ({recordId}) => recordId === write.record.id,
  );
  return (
    write.isDelete &&
    (history.length === 0 ||
      history.some(({isDelete, superseded}) => isDelete && !superseded))
  );
}

/**
 * Sets each write's `result`: `applied`, `shown as …`, `included in a later write`,
 * `redundant delete` or `lost`. Each applied write has a revision of its own.
 *
 * @param {import('../Ledger').Write[]} savedWrites
 * @param {import('./serverState').Revision[]} revisions
 */
export function classifyWrites(savedWrites, revisions) {
  const requiredWrites = [];
  const includedWrites = [];
  for (const write of savedWrites.toReversed()) {
    const child = savedWrites.find(({parent}) => parent === write);
    // A notice tells the user of ignored fields, in this write or in a later one that includes it.
    write.mayBePartial =
      PARTIAL_NOTICE_KINDS.includes(write.shownAs) || child?.mayBePartial;
    write.result = write.shownAs ? `shown as ${write.shownAs}` : 'applied';
    if (!write.shownAs) {
      (child ? includedWrites : requiredWrites).push(write);
    }
  }
  const unappliedWrites = listUnmatched(
    [...requiredWrites, ...includedWrites],
    write =>
      revisions.filter(
        revision => !revision.superseded && couldCause(write, revision),
      ),
  );
  for (const write of unappliedWrites) {
    if (includedWrites.includes(write)) {
      write.result = 'included in a later write';
    } else {
      write.result = isRedundantDelete(write, revisions)
        ? 'redundant delete'
        : 'lost';
    }
  }
}

/** Returns the revisions that remain when each saved write explains at most one. Call `classifyWrites` first. */
export function listSurplusRevisions(savedWrites, revisions) {
  return listUnmatched(revisions, revision =>
    savedWrites.filter(write => couldCause(write, revision)),
  );
}

/** Checks that the server's tables hold the last applied revision of each record. */
export function checkStoredRecords(writes, revisions, records) {
  const lastRevisions = new Map(
    revisions
      .filter(({superseded}) => !superseded)
      .map(revision => [`${revision.entity}/${revision.recordId}`, revision]),
  );
  const isStored = (record, revision) =>
    revision.isDelete
      ? !record
      : record &&
        writes
          .filter(({marker}) => marker && hasValues(revision.record, marker))
          .every(({marker}) => hasValues(record, marker));
  return [...lastRevisions]
    .filter(([key, revision]) => !isStored(records.get(key), revision))
    .map(([key]) => `${key} differs from its last revision`);
}
