import {mapLatestItems} from '@storage/Outbox';

const lastError = {
  code: 'awaiting_author',
  message: "the author's phone has not sent the record back after the restore",
};

/** Returns `item` as a failed one that only a pull of its own record requeues. */
export function holdItem(item) {
  return {...item, lastError};
}

export function isHeldItem(item) {
  return item.lastError?.code === lastError.code;
}

/**
 * Returns the accepted deletes of records that could not be sent back. They may have left
 * no tombstone, so they must be repeated if another phone sends the record back.
 *
 * @param {import('@storage/Outbox').OutboxItem[]} items The whole outbox.
 * @param {import('@storage/Outbox').OutboxItem[]} acceptedItems
 */
export function listPrematureDeletes(items, acceptedItems) {
  const acceptedIds = new Set(acceptedItems.map(item => item.id));
  const missingRecordIds = new Set(
    items
      .filter(
        ({id, resend, payload}) =>
          resend && payload.version && !acceptedIds.has(id),
      )
      .map(item => item.payload.id),
  );
  return [...mapLatestItems(acceptedItems).values()].filter(
    item => item.op === 'delete' && missingRecordIds.has(item.payload.id),
  );
}
