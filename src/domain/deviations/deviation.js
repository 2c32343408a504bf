import {sortBy} from '@utils/collections';
import {createId} from '@utils/ids';
import {toIsoString} from '../calendar';
import {hasRole} from '../roles';

/** @typedef {import('@api/types').Schemas['Deviation']} Deviation */

export const DEVIATION_TYPES = ['hazard', 'nearMiss', 'incident'];
export const DEVIATION_STATUSES = ['open', 'inProgress', 'closed'];
export const UNRESOLVED_STATUSES = ['open', 'inProgress'];
export const INJURY_LEVELS = ['none', 'minor', 'serious'];

export const STATUS_TONES = {
  open: 'danger',
  inProgress: 'info',
  closed: 'success',
};

/** The `assigneeId` of a query for deviations that have no assignee. */
export const UNASSIGNED = 'unassigned';

/**
 * Returns a new open deviation that `user` reports at `now`. `fields` needs at least `title`.
 *
 * @param {{user: {id: string}, now: number | string} & Partial<Deviation>} fields
 * @returns {Deviation}
 */
export function createDeviation({user, now, ...fields}) {
  return {
    id: createId(),
    userId: user.id,
    type: 'hazard',
    title: '',
    description: '',
    immediateAction: '',
    locationText: '',
    photoKeys: [],
    status: 'open',
    createdAt: toIsoString(now),
    occurredAt: toIsoString(now),
    ...fields,
  };
}

/** Returns `deviation` with `status`, and with `closedAt` only if that is closed. */
export function changeStatus(deviation, status, now) {
  const closedAt = deviation.closedAt ?? toIsoString(now);
  return {
    ...deviation,
    status,
    closedAt: status === 'closed' ? closedAt : undefined,
  };
}

export function isIncident({type}) {
  return type === 'incident';
}

export function hasInjury({type, injury}) {
  return isIncident({type}) && ['minor', 'serious'].includes(injury);
}

export function hasPosition({lat, lng}) {
  return lat !== undefined && lng !== undefined;
}

/** Returns a copy with the earliest due date first. Those without one come last, in their order. */
export function sortByDueDate(deviations) {
  return sortBy(deviations, ({dueOn}) =>
    dueOn ? Date.parse(dueOn) : Infinity,
  );
}

export function isOverdue({status, dueOn}, today) {
  return status !== 'closed' && Boolean(dueOn) && dueOn < today;
}

/** A report that the server has never accepted stays editable, so that it can be fixed. */
export function canEditReport(deviation, user) {
  const isRefusedCreate =
    deviation.syncState === 'failed' && !deviation.version;
  return (
    deviation.userId === user.id &&
    (deviation.status === 'open' || isRefusedCreate)
  );
}

/** The reporter chooses the assignee until a supervisor has. */
export function canChangeAssignee(deviation, user) {
  return (
    hasRole(user, 'supervisor') ||
    (canEditReport(deviation, user) &&
      (deviation.assignedById ?? user.id) === user.id)
  );
}

/**
 * Returns the one or two actions that `user` most likely takes next, the primary one first.
 *
 * @returns {('start' | 'assign' | 'close' | 'reopen' | 'comment')[]}
 */
export function listNextActions({status, assigneeId}, user) {
  const isSupervisor = hasRole(user, 'supervisor');
  const canHandle = isSupervisor && status !== 'closed';
  return [
    status === 'open' && assigneeId === user.id && 'start',
    canHandle && !assigneeId && 'assign',
    canHandle && 'close',
    'comment',
    isSupervisor && status === 'closed' && 'reopen',
  ]
    .filter(Boolean)
    .slice(0, 2);
}
