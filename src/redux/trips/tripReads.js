import {addDays} from '@domain/calendar';
import {toSearchText} from '@domain/text';
import {
  findOverlappingTrip,
  formatRoute,
  getEndDate,
  MAX_NIGHT_COUNT,
} from '@domain/trips/trips';
import {groupBy} from '@utils/collections';

const RECENT_TRIP_COUNT = 30;
const RECENT_ROUTE_COUNT = 6;

/** Returns the `RecordQuery` for the trips that start in a period. Without `userId` they are everyone's. */
export function buildPeriodQuery({userId, firstDate, lastDate}) {
  return {
    entity: 'trip',
    userId,
    from: firstDate,
    before: addDays(lastDate, 1),
  };
}

/** Returns a stored trip that would be paid per diem for the same time as `trip`. */
export async function readOverlappingTrip({reader}, trip) {
  const listCandidates = (kind, maxNightCount) =>
    reader.listRecords({
      kind,
      ...buildPeriodQuery({
        userId: trip.userId,
        firstDate: addDays(trip.date, -maxNightCount),
        lastDate: getEndDate(trip),
      }),
    });
  return findOverlappingTrip(trip, [
    ...(await listCandidates('dayTrip', 1)),
    ...(await listCandidates('overnight', MAX_NIGHT_COUNT)),
  ]);
}

/** Returns the user's latest trip on each recent route. */
export async function listRecentTrips({reader, userId}) {
  const trips = await reader.listRecords({
    entity: 'trip',
    userId,
    isDescending: true,
    limit: RECENT_TRIP_COUNT,
  });
  return [...groupBy(trips, trip => toSearchText(formatRoute(trip))).values()]
    .map(([latest]) => latest)
    .slice(0, RECENT_ROUTE_COUNT);
}

/** Returns the tables, latest year first. */
export function listRateTables({reader}) {
  return reader.listRecords({entity: 'rateTable', isDescending: true});
}
