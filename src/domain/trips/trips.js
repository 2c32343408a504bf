import {
  addDays,
  countDaysBetween,
  getElapsedMinutes,
  toInstant,
} from '../calendar';
import {canEditRecord, isRecordLocked} from '../review';

/** @typedef {import('@api/types').Schemas['Trip']} Trip */

export const LODGINGS = ['hotel', 'withoutCooking', 'withCooking'];
export const MAX_NIGHT_COUNT = 366;

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function formatRoute(trip) {
  return `${trip.from} – ${trip.to}`;
}

/** An administrator submits for others, such as an employee who has left. */
export function canSubmitTrip(trip, user) {
  return (
    canEditRecord(trip, user) &&
    trip.status !== 'approved' &&
    !isRecordLocked(trip)
  );
}

/** Returns which of the details that the tax rules ask for on a claim are absent. */
export function listMissingClaimDetails(trip) {
  return [
    !trip.purpose && 'purpose',
    trip.passengers > 0 && !trip.passengerNames && 'passengers',
  ].filter(Boolean);
}

/** A day trip with an end time before its start time ends the next day. */
export function getEndDate({overnight, date, endDate, startTime, endTime}) {
  if (overnight) {
    return endDate;
  }
  return endTime < startTime ? addDays(date, 1) : date;
}

function getTimeRange(trip) {
  return {
    start: toInstant(trip.date, trip.startTime),
    end: toInstant(getEndDate(trip), trip.endTime),
  };
}

export function getTripMinutes(trip) {
  const {start, end} = getTimeRange(trip);
  return getElapsedMinutes(start, end);
}

/**
 * Returns which per diem a trip earns, and how many times.
 *
 * @param {Trip} trip
 * @returns {{kind?: string, dayCount: number}}
 */
export function getPerDiemBasis(trip) {
  if (trip.overnight) {
    const dayCount = countDaysBetween(trip.date, trip.endDate);
    return {kind: trip.lodging, dayCount};
  }
  const minutes = getTripMinutes(trip);
  if (minutes < 6 * 60) {
    return {dayCount: 0};
  }
  const kind = minutes > 12 * 60 ? 'dayTripOver12h' : 'dayTrip6to12h';
  return {kind, dayCount: 1};
}

function earnsPerDiem(trip) {
  return getPerDiemBasis(trip).dayCount > 0;
}

/**
 * Returns a trip that would be paid per diem for the same time as `trip`.
 *
 * @param {Trip} trip
 * @param {Trip[]} otherTrips Trips of the same user. They may include `trip` itself.
 */
export function findOverlappingTrip(trip, otherTrips) {
  if (!earnsPerDiem(trip)) {
    return undefined;
  }
  const {start, end} = getTimeRange(trip);
  return otherTrips.filter(earnsPerDiem).find(other => {
    const otherRange = getTimeRange(other);
    return (
      other.id !== trip.id && start < otherRange.end && otherRange.start < end
    );
  });
}
