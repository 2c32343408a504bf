export const TRIP_ROUTES = {
  /** Params: `{section?: 'mine' | 'everyone', date?}`, with a date in the month to show. */
  list: 'Trips',
  /** Params: `{tripId}`. */
  detail: 'Trip',
  /** Params: `{tripId}` for a stored trip, `{repeatedTripId?}` for a new one. */
  form: 'TripForm',
  approval: 'TripApproval',
  rateTables: 'RateTables',
  /** Params: `{tableId}` for a stored table, `{year}` for a new one. */
  rateTable: 'RateTable',
};
