import {
  getElapsedMinutes,
  MINUTE_MS,
  toTimestamp,
  truncateToMinute,
} from '../calendar';
import {findEntryError, getDurationMinutes} from './entries';

export const LONG_SHIFT_MINUTES = 16 * 60;

// A longer break that is still open at clock-out was probably not ended when work resumed.
const LONG_BREAK_MINUTES = 60;

/** @returns {import('./entries').TimeEntry} */
export function startEntry({id, userId, projectId, jobId}, now) {
  return {
    id,
    userId,
    kind: 'work',
    projectId,
    jobId,
    start: truncateToMinute(now),
    breakMin: 0,
    note: '',
    status: 'running',
  };
}

export function startBreak(entry, now) {
  return {
    ...entry,
    breakStartedAt: entry.breakStartedAt ?? truncateToMinute(now),
  };
}

export function endBreak({breakStartedAt, ...entry}, now) {
  const addedMin = breakStartedAt ? getElapsedMinutes(breakStartedAt, now) : 0;
  return {...entry, breakMin: entry.breakMin + Math.max(addedMin, 0)};
}

/** Returns the time worked so far on a running entry. It does not increase during a break. */
export function getRunningMs(entry, now) {
  const elapsedMs =
    toTimestamp(entry.breakStartedAt ?? now) - toTimestamp(entry.start);
  return Math.max(elapsedMs - entry.breakMin * MINUTE_MS, 0);
}

/** Returns the duration of an entry, counting a running one up to `now`. */
export function getMinutesUntil(entry, now) {
  return entry.end
    ? getDurationMinutes(entry)
    : Math.floor(getRunningMs(entry, now) / MINUTE_MS);
}

export function isLongShift(entry, now) {
  return getElapsedMinutes(entry.start, now) > LONG_SHIFT_MINUTES;
}

function isLongBreak({breakStartedAt}, now) {
  return getElapsedMinutes(breakStartedAt ?? now, now) > LONG_BREAK_MINUTES;
}

/**
 * Decides what clocking out at `now` does with the running `entry`.
 *
 * @returns {{outcome: 'stopped' | 'removed' | 'needsEndTime', entry: object, reason?: string}}
 */
export function planClockOut(entry, now, otherEntries) {
  if (getElapsedMinutes(entry.start, now) === 0) {
    return {outcome: 'removed', entry};
  }
  if (isLongShift(entry, now)) {
    return {outcome: 'needsEndTime', entry, reason: 'longShift'};
  }
  if (isLongBreak(entry, now)) {
    return {outcome: 'needsEndTime', entry, reason: 'longBreak'};
  }
  const stopped = {
    ...endBreak(entry, now),
    end: truncateToMinute(now),
    status: 'draft',
  };
  const error = findEntryError(stopped, otherEntries);
  if (error) {
    const reason = error.code === 'overlaps_entry' ? 'overlap' : 'invalid';
    return {outcome: 'needsEndTime', entry, reason};
  }
  return {outcome: 'stopped', entry: stopped};
}
