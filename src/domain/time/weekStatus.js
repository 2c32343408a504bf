export const UNSUBMITTED_STATUSES = ['rejected', 'draft', 'running'];

const STATUSES_BY_URGENCY = [...UNSUBMITTED_STATUSES, 'submitted', 'approved'];

/** Returns the least advanced of a week's review statuses, or `empty` if it has none. */
export function getWeekStatus(statuses) {
  return (
    STATUSES_BY_URGENCY.find(status => statuses.includes(status)) ?? 'empty'
  );
}

/** A running entry must be stopped first, and one that failed to sync must be fixed. */
export function canSubmitEntry({status, syncState}) {
  return ['draft', 'rejected'].includes(status) && syncState !== 'failed';
}
