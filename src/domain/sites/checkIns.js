import {AppError} from '../AppError';
import {
  getOsloDate,
  getOsloTime,
  HOUR_MS,
  toIsoString,
  toTimestamp,
  truncateToMinute,
} from '../calendar';
import {isLongShift} from '../time/clock';

/** @typedef {import('@api/types').Schemas['CheckIn']} CheckIn */

export const MAX_STAY_MS = 16 * HOUR_MS;

/** Reports whether a stay has lasted over 16 hours, which suggests a forgotten check-out. */
export function isOverlong({inAt, outAt}, now) {
  return toTimestamp(outAt ?? now) - toTimestamp(inAt) > MAX_STAY_MS;
}

export function getPersonId({userId, guestId}) {
  return userId ?? guestId;
}

/** `inAt` may come from a phone whose clock is ahead, so the stay ends no earlier than it. */
export function closeCheckIn(checkIn, instant) {
  const outAt = Math.max(toTimestamp(instant), toTimestamp(checkIn.inAt));
  return {...checkIn, outAt: toIsoString(outAt)};
}

/** Throws unless the typed `outAt` is between the check-in and `now`. */
export function validateDeparture({inAt}, outAt, now) {
  if (toTimestamp(outAt) < toTimestamp(truncateToMinute(inAt))) {
    const message = `outAt ${outAt} is before inAt ${inAt}`;
    throw new AppError('out_before_in', message, {field: 'time'});
  }
  if (toTimestamp(outAt) > toTimestamp(now)) {
    const message = `outAt ${outAt} is in the future`;
    throw new AppError('out_in_future', message, {field: 'time'});
  }
}

/** Formats a stay as `06:58–15:30` or `From 06:58`. A time on another day than `date` has its date. */
export function formatStay({inAt, outAt}, date, {t, format: {formatDate}}) {
  const formatInstant = instant =>
    getOsloDate(instant) === date
      ? getOsloTime(instant)
      : `${formatDate(getOsloDate(instant), 'short')} ${getOsloTime(instant)}`;
  return outAt
    ? `${formatInstant(inAt)}–${formatInstant(outAt)}`
    : t('sites.stay.from', {time: formatInstant(inAt)});
}

/**
 * Decides what checking in on a site of `project` can do with the time clock.
 *
 * @returns {'start' | 'switch' | 'running' | 'needsEndTime' | 'inactiveProject'}
 */
export function getClockAction(project, runningEntry, now) {
  if (runningEntry && isLongShift(runningEntry, now)) {
    return 'needsEndTime';
  }
  if (project?.status !== 'active') {
    return 'inactiveProject';
  }
  if (!runningEntry) {
    return 'start';
  }
  return runningEntry.projectId === project.id ? 'running' : 'switch';
}
