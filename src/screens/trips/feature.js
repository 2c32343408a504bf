import {TRIP_ATTENTION_SOURCES} from './attentionSources';
import {rateTablePresenter, tripPresenter} from './presenters';
import {RateTableScreen} from './RateTableScreen';
import {RateTablesScreen} from './RateTablesScreen';
import {TRIP_ROUTES} from './routes';
import {TripApprovalScreen} from './TripApprovalScreen';
import {TripFormScreen} from './TripFormScreen';
import {TripScreen} from './TripScreen';
import {TripsScreen} from './TripsScreen';

/** @type {import('@navigation/features').Feature} */
export const tripsFeature = {
  screens: {
    [TRIP_ROUTES.list]: TripsScreen,
    [TRIP_ROUTES.detail]: TripScreen,
    [TRIP_ROUTES.form]: TripFormScreen,
    [TRIP_ROUTES.approval]: TripApprovalScreen,
    [TRIP_ROUTES.rateTables]: RateTablesScreen,
    [TRIP_ROUTES.rateTable]: RateTableScreen,
  },
  tiles: [
    {
      labelKey: 'trips.title',
      icon: 'car-outline',
      accent: 'trips',
      destination: [TRIP_ROUTES.list],
      section: 'modules',
      isOnHome: true,
    },
    {
      labelKey: 'rates.title',
      icon: 'cash-multiple',
      accent: 'administration',
      destination: [TRIP_ROUTES.rateTables],
      section: 'administration',
      minimumRole: 'admin',
    },
  ],
  attentionSources: TRIP_ATTENTION_SOURCES,
  recordPresenters: {trip: tripPresenter, rateTable: rateTablePresenter},
};
