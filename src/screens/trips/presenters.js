import {useTranslation} from 'react-i18next';
import {
  MILEAGE_RATE_FIELDS,
  PER_DIEM_RATE_FIELDS,
  sumTotalNok,
} from '@domain/trips/allowance';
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
    const fieldsByKind = {...MILEAGE_RATE_FIELDS, ...PER_DIEM_RATE_FIELDS};
    return {
      title: t('rates.forYear', {year: table.year}),
      details: Object.entries(fieldsByKind).map(
        ([kind, field]) =>
          `${t(`wageKinds.${kind}`)}: ${formatKroner(table[field])}`,
      ),
    };
  },
  getEditDestination: table => [TRIP_ROUTES.rateTable, {tableId: table.id}],
};
