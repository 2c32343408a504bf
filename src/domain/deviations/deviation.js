import {createId} from '@utils/ids';
import {toIsoString} from '../calendar';
import {hasRole} from '../roles';

/** @typedef {import('@api/types').Schemas['Deviation']} Deviation */

export const DEVIATION_TYPES = ['hazard', 'nearMiss', 'incident'];
export const DEVIATION_STATUSES = ['open', 'inProgress', 'closed'];
export const UNRESOLVED_STATUSES = ['open', 'inProgress'];
export const INJURY_LEVELS = ['none', 'minor', 'serious'];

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

export function canStartWork(deviation, user) {
  return deviation.status === 'open' && deviation.assigneeId === user.id;
}
