import {buildAcceptedWriteStatements} from '@storage/acceptedWrites';
import {buildNoticeStatement} from '@storage/notices';
import {getRecordKey, mapLatestItems} from '@storage/Outbox';
import {readServerCopy} from '@storage/recordRows';
import {createRetryItem} from '@storage/RecordWriter';
import {listPushNotices} from './pushNotices';
import {ignoreEqualConflict} from './recovery/comparison';
import {holdItem, isHeldItem, listPrematureDeletes} from './recovery/heldItems';
import {selectItemsToRequeue} from './requeue';

function isAccepted(result) {
  return result?.status === 200;
}

/** Requeues the failed items whose cause `acceptedItems` may have removed. */
function requeueDependentItems(items, acceptedItems) {
  const acceptedIds = new Set(acceptedItems.map(item => item.payload.id));
  const resentEntities = new Set(
    acceptedItems.filter(item => item.resend).map(item => item.entity),
  );
  const isDependent = (item, strings) => {
    const {entity, payload, resend} = item;
    const hasAcceptedReference = strings.some(
      value => value !== payload.id && acceptedIds.has(value),
    );
    // A resent record can overlap the backup's version of another one.
    const mayHaveOverlapped = resend && resentEntities.has(entity);
    return !isHeldItem(item) && (hasAcceptedReference || mayHaveOverlapped);
  };
  const dependentItems = new Set(selectItemsToRequeue(items, isDependent));
  return items.map(item =>
    dependentItems.has(item) ? createRetryItem(item) : item,
  );
}

/** Returns what the outbox holds after `resultsById`. Unchanged items keep their identity. */
function getRemainingItems(items, resultsById) {
  const acceptedItems = items.filter(item =>
    isAccepted(resultsById.get(item.id)),
  );
  const latestAcceptedItems = mapLatestItems(acceptedItems);
  const isSettled = item =>
    item.sequence <= latestAcceptedItems.get(getRecordKey(item))?.sequence ||
    (item.isReview && resultsById.has(item.id));
  const recordRefusal = (item, {error}) => ({
    ...item,
    attempts: item.attempts + 1,
    lastError: error ?? {code: 'unknown', message: 'the result has no error'},
  });
  const prematureDeletes = new Set(listPrematureDeletes(items, acceptedItems));
  const unsettledItems = items.flatMap(item => {
    if (prematureDeletes.has(item)) {
      return holdItem(item);
    }
    if (isSettled(item)) {
      return [];
    }
    return resultsById.has(item.id)
      ? recordRefusal(item, resultsById.get(item.id))
      : item;
  });
  return requeueDependentItems(unsettledItems, acceptedItems);
}

/** A refusal without a record says nothing about the server's copy. */
function getServerCopy(database, {entity, payload}, result) {
  return result?.record || isAccepted(result)
    ? {entity, id: payload.id, record: result.record ?? null}
    : readServerCopy(database, entity, payload.id);
}

/** @returns {import('@storage/acceptedWrites').AcceptedWrite[]} */
function listAppliedWrites(answeredItems, resultsById) {
  return answeredItems
    .filter(({id, isReview}) => {
      const result = resultsById.get(id);
      return isAccepted(result) && !result.superseded && !isReview;
    })
    .map(({id, entity, op, payload, modifiedAt}) => ({
      entity,
      id: payload.id,
      modifiedAt,
      version: resultsById.get(id).record?.version,
      deletedRecord: op === 'delete' ? payload : undefined,
    }));
}

/**
 * Stores results in SQLite, and only then changes the outbox. After a crash in between,
 * the items are sent again and the server returns the same results.
 *
 * @param {import('./Workspace').Workspace} workspace
 * @param {import('@api/types').Schemas['PushResult'][]} results
 */
export function applyPushResults(workspace, results) {
  const {database, outbox, writer, events, services} = workspace;
  return writer.runExclusive(async () => {
    const resultsById = new Map(results.map(result => [result.id, result]));
    const items = outbox.listItems();
    const answeredItems = items.filter(item => resultsById.has(item.id));
    for (const item of answeredItems.filter(({resend}) => resend)) {
      const result = ignoreEqualConflict(item, resultsById.get(item.id));
      resultsById.set(item.id, result);
    }
    const remainingItems = getRemainingItems(items, resultsById);
    const previousItems = new Set(items);
    const changedItems = remainingItems.filter(
      item => !previousItems.has(item),
    );
    const requeuedItems = changedItems.filter(item => !item.lastError);

    const serverCopies = await Promise.all(
      [...requeuedItems, ...answeredItems].map(item =>
        getServerCopy(database, item, resultsById.get(item.id)),
      ),
    );
    const statements = [
      ...listPushNotices(items, resultsById).map(buildNoticeStatement),
      ...buildAcceptedWriteStatements(
        listAppliedWrites(answeredItems, resultsById),
        services.clock.now(),
      ),
    ];
    await writer.writeRows(serverCopies, {statements, items: remainingItems});

    const sequences = new Set(remainingItems.map(item => item.sequence));
    await outbox.storeItems(changedItems);
    await outbox.removeItems(
      items.filter(item => !sequences.has(item.sequence)),
    );
    events.emit('changed', ['sync']);
    if (requeuedItems.length > 0) {
      events.emit('itemsQueued');
    }
  });
}
