import {getRecordKey} from '@storage/Outbox';
import {applyPushResults} from '../pushResults';
import {selectItemsToRequeue} from '../requeue';
import {hasSameContent} from './comparison';
import {isHeldItem} from './heldItems';

/** The refusals whose cause another phone's push can remove. */
const DEPENDENCY_ERROR_CODES = ['unknown_media', 'unknown_reference'];

/** Returns the result of a resent item if the pulled `record` makes sending it needless or harmful. */
function findResult(item, record) {
  const result = {id: item.id, status: 200, record};
  if (item.resend.isPlaceholder) {
    return result;
  }
  if (item.op === 'delete') {
    return record ? null : result;
  }
  if (hasSameContent(item, record)) {
    return result;
  }
  // An estimated time is later than the real one, and could win against newer work.
  const isChangedSinceBackup = !record || record.version > item.baseVersion;
  return item.resend.isTimeEstimated && isChangedSinceBackup
    ? {...result, superseded: true}
    : null;
}

async function settleResentItems(workspace, serverCopies) {
  const recordsByKey = new Map(
    serverCopies.map(({entity, id, record}) => [`${entity}/${id}`, record]),
  );
  const results = workspace.outbox
    .listItems()
    .filter(item => item.resend && recordsByKey.has(getRecordKey(item)))
    .map(item => findResult(item, recordsByKey.get(getRecordKey(item))))
    .filter(Boolean);
  if (results.length > 0) {
    await applyPushResults(workspace, results);
  }
}

function requeueWaitingItems({outbox, writer}, serverCopies) {
  // A time bank has the id of its user, and changes with every time entry.
  const pulledIds = new Set(
    serverCopies.filter(copy => copy.entity !== 'timeBank').map(({id}) => id),
  );
  const isWaiting = (item, strings) =>
    isHeldItem(item)
      ? pulledIds.has(item.payload.id)
      : (item.resend || DEPENDENCY_ERROR_CODES.includes(item.lastError.code)) &&
        strings.some(value => pulledIds.has(value));
  return writer.runExclusive(() =>
    writer.requeueItems(selectItemsToRequeue(outbox.listItems(), isWaiting)),
  );
}

/**
 * Removes the resent items that a pulled page makes needless, and requeues the failed items that
 * waited for one of its records. It runs before the page commits, so a crash skips neither.
 *
 * @param {import('../Workspace').Workspace} workspace
 * @param {import('@storage/recordRows').ServerCopy[]} serverCopies
 */
export async function reconcileOutbox(workspace, serverCopies) {
  if (
    workspace.outbox.listItems().some(item => item.resend || item.lastError)
  ) {
    await settleResentItems(workspace, serverCopies);
    await requeueWaitingItems(workspace, serverCopies);
  }
}
