import {UNASSIGNED} from '@domain/deviations/deviation';

/** The empty string selects everything. */
export const EMPTY_FILTER = {scope: '', type: '', projectId: ''};

export const FILTER_SCOPES = ['assignedToMe', 'reportedByMe', 'unassigned'];

export function isFilterActive(filter) {
  return Object.values(filter).some(Boolean);
}

/** @returns {import('@storage/RecordReader').RecordQuery} */
export function buildFilterQuery({scope, type, projectId}, userId) {
  const scopeQueries = {
    assignedToMe: {assigneeId: userId},
    reportedByMe: {userId},
    unassigned: {assigneeId: UNASSIGNED},
  };
  return {
    entity: 'deviation',
    kind: type || undefined,
    projectId: projectId || undefined,
    ...scopeQueries[scope],
  };
}
