import {listStrings} from './references';

/**
 * Returns the failed items that `isRelevant` selects and that are still needed. An item that is
 * not its record's latest is needed only if another record refers to it before the next write:
 * a signature needs the draft of its form, and the final form needs the signature.
 * A resent item is always needed, since the record that refers to it may be on another phone.
 *
 * @param {import('@storage/Outbox').OutboxItem[]} items Oldest first.
 * @param {(item: import('@storage/Outbox').OutboxItem, strings: string[]) => boolean} isRelevant
 *   Also receives the strings of the item's payload.
 */
export function selectItemsToRequeue(items, isRelevant) {
  if (!items.some(item => item.lastError)) {
    return [];
  }
  const overwrittenIds = new Set();
  const selectedItems = [];
  for (const item of [...items].reverse()) {
    const {id} = item.payload;
    const strings = listStrings(item.payload);
    const isNeeded = item.resend || !overwrittenIds.has(id);
    if (item.lastError && isNeeded && isRelevant(item, strings)) {
      selectedItems.push(item);
    }
    strings.forEach(value => overwrittenIds.delete(value));
    overwrittenIds.add(id);
  }
  return selectedItems;
}
