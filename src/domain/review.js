import {hasRole} from './roles';

const LOCKED_STATUSES = ['submitted', 'approved'];

/** Reports whether `user` may edit a time entry or trip. One that failed to sync is always editable. */
export function canEditRecord(record, user) {
  if (hasRole(user, 'admin')) {
    return true;
  }
  const isLocked =
    LOCKED_STATUSES.includes(record.status) && record.syncState !== 'failed';
  return record.userId === user.id && !isLocked;
}

/** Returns the status to show. The server stores a rejected record as a draft with a reason. */
export function getReviewStatus(record) {
  return record.status === 'draft' && record.rejectReason
    ? 'rejected'
    : record.status;
}
