import {buildNoticeStatement} from '@storage/notices';
import {getRecordKey, mapLatestItems} from '@storage/Outbox';
import {readServerCopy} from '@storage/recordRows';
import {createRetryItem} from '@storage/RecordWriter';
import {listStrings} from './references';

function isAccepted(result) {
  return result?.status === 200;
}

/** @returns {import('@storage/notices').Notice | null} */
function createNotice(item, result) {
  const notice = {
    id: item.id,
    entity: item.entity,
    ownRecord: item.payload,
    isOwnDelete: item.op === 'delete',
  };
  if (result.superseded) {
    return {...notice, kind: 'superseded', otherRecord: result.record};
  }
  if (result.replaced) {
    return {...notice, kind: 'replaced', otherRecord: result.replaced};
  }
  if (item.isReview && !isAccepted(result)) {
    return {...notice, kind: 'reviewRefused', error: result.error};
  }
  return null;
}

/** Returns what the outbox holds after `resultsById`. Unchanged items keep their identity. */
function getRemainingItems(items, resultsById) {
  const acceptedItems = items.filter(item =>
    isAccepted(resultsById.get(item.id)),
  );
  const latestAcceptedItems = mapLatestItems(acceptedItems);
  const acceptedIds = new Set(acceptedItems.map(item => item.payload.id));
  const latestItems = mapLatestItems(items);

  const isSettled = item =>
    item.sequence <= latestAcceptedItems.get(getRecordKey(item))?.sequence ||
    (item.isReview && resultsById.has(item.id));
  const shouldRequeue = item =>
    item.lastError &&
    item.sequence === latestItems.get(getRecordKey(item)).sequence &&
    listStrings(item.payload).some(
      value => value !== item.payload.id && acceptedIds.has(value),
    );
  const recordRefusal = (item, {error}) => ({
    ...item,
    attempts: item.attempts + 1,
    lastError: error ?? {code: 'unknown', message: 'the result has no error'},
  });

  return items
    .filter(item => !isSettled(item))
    .map(item =>
      resultsById.has(item.id)
        ? recordRefusal(item, resultsById.get(item.id))
        : item,
    )
    .map(item => (shouldRequeue(item) ? createRetryItem(item) : item));
}

/** A refusal without a record says nothing about the server's copy. */
function getServerCopy(database, {entity, payload}, result) {
  return result.record || isAccepted(result)
    ? {entity, id: payload.id, record: result.record ?? null}
    : readServerCopy(database, entity, payload.id);
}

/**
 * Stores results in SQLite, and only then changes the outbox. After a crash in between,
 * the items are sent again and the server returns the same results.
 *
 * @param {import('./Workspace').Workspace} workspace
 * @param {import('@api/types').Schemas['PushResult'][]} results
 */
export function applyPushResults({database, outbox, writer, events}, results) {
  return writer.runExclusive(async () => {
    const resultsById = new Map(results.map(result => [result.id, result]));
    const items = outbox.listItems();
    const answeredItems = items.filter(item => resultsById.has(item.id));
    const remainingItems = getRemainingItems(items, resultsById);

    const serverCopies = await Promise.all(
      answeredItems.map(item =>
        getServerCopy(database, item, resultsById.get(item.id)),
      ),
    );
    const statements = answeredItems
      .map(item => createNotice(item, resultsById.get(item.id)))
      .filter(Boolean)
      .map(buildNoticeStatement);
    await writer.writeRows(serverCopies, {statements, items: remainingItems});

    const unchangedItems = new Set(items);
    const sequences = new Set(remainingItems.map(item => item.sequence));
    await outbox.storeItems(
      remainingItems.filter(item => !unchangedItems.has(item)),
    );
    await outbox.removeItems(
      items.filter(item => !sequences.has(item.sequence)),
    );
    events.emit('changed', ['sync']);
  });
}
