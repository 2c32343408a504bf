import {getReviewStatus} from '@domain/review';
import {getTotalOre} from '@domain/trips/allowance';

export const tripIndexes = {
  rateTable: table => ({sortKey: String(table.year)}),
  trip: trip => ({
    sortKey: `${trip.date} ${trip.startTime}`,
    userId: trip.userId,
    projectId: trip.projectId,
    status: getReviewStatus(trip),
    kind: trip.overnight ? 'overnight' : 'dayTrip',
    amount: getTotalOre(trip),
  }),
};
