import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {translatePresetSentences} from '@domain/presets';
import {hasRole} from '@domain/roles';
import {listMissingRateYears} from '@domain/trips/rates';
import {formatRoute} from '@domain/trips/trips';
import {countReviewableTrips} from '@redux/approval/approvalReads';
import {listRateTables} from '@redux/trips/tripReads';
import {TRIP_ROUTES} from './routes';

const MAX_REJECTED_TRIP_COUNT = 20;

function TripAttentionRow({icon = 'car-outline', destination, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AccentIcon icon={icon} accent="trips" />}
      onPress={() => navigation.navigate(...destination)}
      {...rowProps}
    />
  );
}

function RejectedTripRow({item: trip}) {
  const {t} = useTranslation();
  return (
    <TripAttentionRow
      title={formatRoute(trip)}
      subtitle={translatePresetSentences(t, trip.rejectReason)}
      badges={<ReviewStatusBadge record={trip} />}
      destination={[TRIP_ROUTES.detail, {tripId: trip.id}]}
    />
  );
}

function ReviewableTripsRow({item: {count}}) {
  const {t} = useTranslation();
  return (
    <TripAttentionRow
      title={t('trips.awaitingApproval', {count})}
      destination={[TRIP_ROUTES.approval]}
    />
  );
}

function MissingRatesRow({item: {year}}) {
  const {t} = useTranslation();
  return (
    <TripAttentionRow
      icon="cash-multiple"
      title={t('rates.addForYear', {year})}
      subtitle={t('rates.reminder')}
      destination={[TRIP_ROUTES.rateTable, {year}]}
    />
  );
}

/** @type {import('@navigation/features').AttentionSource[]} */
export const TRIP_ATTENTION_SOURCES = [
  {
    name: 'rejectedTrips',
    entities: ['trip'],
    listItems: ({reader, userId}) =>
      reader.listRecords({
        entity: 'trip',
        userId,
        status: 'rejected',
        isDescending: true,
        limit: MAX_REJECTED_TRIP_COUNT,
      }),
    Row: RejectedTripRow,
  },
  {
    name: 'reviewableTrips',
    entities: ['trip'],
    async listItems(workspace) {
      const count = await countReviewableTrips(workspace);
      return count > 0 ? [{id: 'all', count}] : [];
    },
    Row: ReviewableTripsRow,
  },
  {
    name: 'missingRates',
    entities: ['rateTable'],
    async listItems(workspace, {user, today}) {
      const years = hasRole(user, 'admin')
        ? listMissingRateYears(await listRateTables(workspace), today)
        : [];
      return years.map(year => ({id: String(year), year}));
    },
    Row: MissingRatesRow,
  },
];
