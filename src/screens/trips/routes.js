export const TRIP_ROUTES = {
  list: 'Trips',
  /** Params: `{tripId}`. */
  detail: 'Trip',
  approval: 'TripApproval',
  rateTables: 'RateTables',
};
