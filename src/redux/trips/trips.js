import {AppError} from '@domain/AppError';
import {calculateAllowance} from '@domain/trips/allowance';
import {selectRates} from '@domain/trips/rates';
import {formatRoute} from '@domain/trips/trips';
import {listRateTables, readOverlappingTrip} from './tripReads';

async function buildTripChange(workspace, trip) {
  const overlapping = await readOverlappingTrip(workspace, trip);
  if (overlapping) {
    throw new AppError(
      'overlaps_trip',
      `trip ${trip.id} overlaps trip ${overlapping.id}`,
      {values: {route: formatRoute(overlapping), date: overlapping.date}},
    );
  }
  const rates = selectRates(
    trip,
    await workspace.reader.getRecord('trip', trip.id),
    await listRateTables(workspace),
  );
  if (!rates && trip.status !== 'draft') {
    throw new AppError('rates_not_set', `no rate table covers ${trip.date}`);
  }
  const record = {...trip, rates, ...calculateAllowance(trip, rates)};
  return {entity: 'trip', record};
}

/** Saves a trip with its allowance, or rejects with the `AppError` of the first rule that it breaks. */
export const saveTrip =
  trip =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(async () => [
      await buildTripChange(workspace, trip),
    ]);

/** Resolves to false if the trip's year has no rates. The trip is then saved as a draft. */
export const submitTrip = trip => async dispatch => {
  try {
    await dispatch(
      saveTrip({...trip, status: 'submitted', rejectReason: undefined}),
    );
    return true;
  } catch (error) {
    if (error.code !== 'rates_not_set') {
      throw error;
    }
    await dispatch(saveTrip({...trip, status: 'draft'}));
    return false;
  }
};

export const saveRateTable =
  record =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(async () => {
      const tables = await listRateTables(workspace);
      const isTaken = ({id, year}) => year === record.year && id !== record.id;
      if (!record.version && tables.some(isTaken)) {
        const message = `year ${record.year} already has a rate table`;
        throw new AppError('rate_year_taken', message, {field: 'year'});
      }
      return [{entity: 'rateTable', record}];
    });
