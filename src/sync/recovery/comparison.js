import isEqual from 'fast-deep-equal';

/**
 * Reports whether `record` holds everything that a resent item would write.
 *
 * @param {import('@storage/Outbox').OutboxItem} item
 * @param {object | null} [record]
 */
export function hasSameContent({payload, resend}, record) {
  if (!record) {
    return false;
  }
  const unreviewed =
    record.status === 'approved' ? {...record, status: 'submitted'} : record;
  return Object.keys({...payload, ...record}).every(
    field =>
      resend.ignoredFields.includes(field) ||
      isEqual(payload[field], unreviewed[field]),
  );
}

/**
 * Several phones can send back the same record. Returns the result of a resent item
 * as a plain acceptance if its conflict is with equal content.
 *
 * @param {import('@storage/Outbox').OutboxItem} item
 * @param {import('@api/types').Schemas['PushResult']} result
 */
export function ignoreEqualConflict(item, result) {
  const {id, record, replaced} = result;
  const otherRecord = item.op === 'delete' ? replaced : (replaced ?? record);
  return hasSameContent(item, otherRecord) ? {id, status: 200, record} : result;
}
