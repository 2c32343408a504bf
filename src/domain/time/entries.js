import {AppError} from '../AppError';
import {
  getElapsedMinutes,
  getOsloDate,
  getOsloTime,
  MINUTE_MS,
  toTimestamp,
} from '../calendar';

/** @typedef {import('@api/types').Schemas['TimeEntry']} TimeEntry */

export const ENTRY_KINDS = ['work', 'timeOff', 'vacation', 'sickLeave'];
export const MAX_ENTRY_MINUTES = 24 * 60;

/** An entry belongs wholly to the date on which it starts. */
export function getEntryDate(entry) {
  return entry.date ?? getOsloDate(entry.start);
}

/** Returns the elapsed time less the break, or 0 for a running entry. */
export function getDurationMinutes(entry) {
  return entry.end
    ? getElapsedMinutes(entry.start, entry.end) - entry.breakMin
    : 0;
}

/** Returns what the entry adds to the time bank. */
export function getBankMinutes(entry) {
  return entry.kind === 'timeOff'
    ? -getDurationMinutes(entry)
    : entry.overtimeMin;
}

/** Returns `07:00–15:30`, or `07:00–` for a running entry. */
export function formatTimeRange(entry) {
  return `${getOsloTime(entry.start)}–${entry.end ? getOsloTime(entry.end) : ''}`;
}

/** A running entry occupies only its start minute. */
function getOccupiedRange(entry) {
  const startMs = toTimestamp(entry.start);
  return [startMs, entry.end ? toTimestamp(entry.end) : startMs + MINUTE_MS];
}

/**
 * @param {TimeEntry} entry
 * @param {TimeEntry[]} otherEntries Entries of the same user. They may include `entry` itself.
 */
export function findOverlappingEntry(entry, otherEntries) {
  const [startMs, endMs] = getOccupiedRange(entry);
  return otherEntries.find(other => {
    const [otherStartMs, otherEndMs] = getOccupiedRange(other);
    return (
      other.id !== entry.id && startMs < otherEndMs && otherStartMs < endMs
    );
  });
}

function findDurationError(entry) {
  const elapsedMinutes = getElapsedMinutes(entry.start, entry.end);
  const description = `end is ${elapsedMinutes} minutes after start and breakMin is ${entry.breakMin}`;
  if (elapsedMinutes <= 0) {
    return new AppError('end_before_start', description, {field: 'end'});
  }
  if (elapsedMinutes > MAX_ENTRY_MINUTES) {
    return new AppError('entry_too_long', description, {field: 'end'});
  }
  if (entry.breakMin >= elapsedMinutes) {
    return new AppError('break_too_long', description, {field: 'breakMin'});
  }
  return null;
}

/**
 * @param {TimeEntry} entry
 * @param {TimeEntry[]} otherEntries
 * @returns {AppError | null} The first rule that `entry` breaks.
 */
export function findEntryError(entry, otherEntries) {
  const durationError = entry.end && findDurationError(entry);
  if (durationError) {
    return durationError;
  }
  const overlapping = findOverlappingEntry(entry, otherEntries);
  if (!overlapping) {
    return null;
  }
  const message = `entry ${entry.id} overlaps entry ${overlapping.id}`;
  if (!overlapping.end) {
    const values = {time: getOsloTime(overlapping.start)};
    return new AppError('overlaps_running', message, {values});
  }
  return new AppError('overlaps_entry', message, {
    values: {
      range: formatTimeRange(overlapping),
      date: getEntryDate(overlapping),
    },
  });
}
