import {useFormikContext} from 'formik';
import {calculateAllowance} from '@domain/trips/allowance';
import {selectRates} from '@domain/trips/rates';
import {previewTripFormValues} from '@domain/trips/tripForm';
import {useRateTablesQuery} from '@redux/trips/queries';

/** Returns `trip` as the form would save it, or null while its allowance cannot be calculated. */
export function useTripPreview(trip) {
  const {data: rateTables} = useRateTablesQuery();
  const preview = previewTripFormValues(trip, useFormikContext().values);
  if (!preview || !rateTables) {
    return null;
  }
  const rates = selectRates(preview, trip, rateTables);
  return {...preview, rates, ...calculateAllowance(preview, rates)};
}
