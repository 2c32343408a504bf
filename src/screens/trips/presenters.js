import {useTranslation} from 'react-i18next';
import {sumTotalNok} from '@domain/trips/allowance';
import {RATE_FIELDS} from '@domain/trips/rates';
import {formatRoute} from '@domain/trips/trips';
import {TRIP_ROUTES} from './routes';
import {useTripFormat} from './useTripFormat';

/** @type {import('@navigation/features').RecordPresenter} */
export const tripPresenter = {
  icon: 'car-outline',
  accent: 'trips',
  useDescription(trip) {
    const {formatKm, formatKroner, formatTripDates} = useTripFormat();
    return {
      title: formatRoute(trip),
      subtitle: formatTripDates(trip),
      details: [
        formatKm(trip.km),
        formatKroner(sumTotalNok([trip])),
        trip.purpose,
      ],
    };
  },
  getEditDestination: trip => [TRIP_ROUTES.form, {tripId: trip.id}],
};

/** @type {import('@navigation/features').RecordPresenter} */
export const rateTablePresenter = {
  icon: 'cash-multiple',
  accent: 'administration',
  useDescription(table) {
    const {t} = useTranslation();
    const {formatKroner} = useTripFormat();
    return {
      title: t('rates.forYear', {year: table.year}),
      details: Object.entries(RATE_FIELDS).map(
        ([kind, field]) =>
          `${t(`wageKinds.${kind}`)}: ${formatKroner(table[field])}`,
      ),
    };
  },
  getEditDestination: table => [TRIP_ROUTES.rateTable, {tableId: table.id}],
};
