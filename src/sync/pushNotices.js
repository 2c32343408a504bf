import {getRecordKey} from '@storage/Outbox';
import {listDifferingFields} from '@storage/restrictedFields';
import {groupBy} from '@utils/collections';

function createNotice(item, details) {
  return {
    id: `${item.id}/${details.kind}`,
    entity: item.entity,
    ownRecord: item.payload,
    isOwnDelete: item.op === 'delete',
    ...details,
  };
}

function listOutcomeNotices(item, {superseded, replaced, record, error}) {
  if (superseded) {
    return [createNotice(item, {kind: 'superseded', otherRecord: record})];
  }
  if (replaced) {
    return [createNotice(item, {kind: 'replaced', otherRecord: replaced})];
  }
  return item.isReview && error
    ? [createNotice(item, {kind: 'reviewRefused', error})]
    : [];
}

/** The last applied item of a record carries the changes of the items before it. */
function listIgnoredFieldNotices(recordItems, resultsById) {
  const lastItem = recordItems.findLast(({id}) => {
    const result = resultsById.get(id);
    return result?.status === 200 && result.record && !result.superseded;
  });
  if (!lastItem) {
    return [];
  }
  const {record} = resultsById.get(lastItem.id);
  const fields = recordItems
    .filter(item => item.sequence <= lastItem.sequence)
    .flatMap(item => item.restrictedFields ?? []);
  return listDifferingFields(fields, lastItem.payload, record).length > 0
    ? [createNotice(lastItem, {kind: 'partlyApplied', otherRecord: record})]
    : [];
}

/**
 * Returns what the user must be told about the results of a push.
 *
 * @param {import('@storage/Outbox').OutboxItem[]} items The whole outbox.
 * @param {Map<string, import('@api/types').Schemas['PushResult']>} resultsById
 * @returns {import('@storage/notices').Notice[]}
 */
export function listPushNotices(items, resultsById) {
  return [
    ...items
      .filter(item => resultsById.has(item.id) && !item.resend?.isPlaceholder)
      .flatMap(item => listOutcomeNotices(item, resultsById.get(item.id))),
    ...[...groupBy(items, getRecordKey).values()].flatMap(recordItems =>
      listIgnoredFieldNotices(recordItems, resultsById),
    ),
  ];
}
