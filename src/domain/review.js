import {listDistinct} from '@utils/collections';
import {hasRole} from './roles';

const LOCKED_STATUSES = ['submitted', 'approved'];

/** Reports whether a time entry or trip is read-only to its owner. One that failed to sync is not. */
export function isRecordLocked(record) {
  return (
    LOCKED_STATUSES.includes(record.status) && record.syncState !== 'failed'
  );
}

/** Reports whether the server refused a write because the record is submitted or approved. */
export function isLockError({code}) {
  return code === 'record_submitted' || code === 'record_approved';
}

export function canEditRecord(record, user) {
  return (
    hasRole(user, 'admin') ||
    (record.userId === user.id && !isRecordLocked(record))
  );
}

/** Supervisors review everyone but themselves, and administrators everyone. */
export function canReviewUser(reviewer, userId) {
  return hasRole(reviewer, userId === reviewer.id ? 'admin' : 'supervisor');
}

export function canReviewRecord(record, reviewer) {
  return (
    record.status === 'submitted' && canReviewUser(reviewer, record.userId)
  );
}

/** Returns the status to show. The server stores a rejected record as a draft with a reason. */
export function getReviewStatus(record) {
  return record.status === 'draft' && record.rejectReason
    ? 'rejected'
    : record.status;
}

export function listRejectReasons(records) {
  return listDistinct(
    records
      .filter(record => getReviewStatus(record) === 'rejected')
      .map(record => record.rejectReason),
  );
}
