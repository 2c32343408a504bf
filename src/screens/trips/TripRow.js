import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DateStamp} from '@components/cards/DateStamp';
import {ListRow} from '@components/cards/ListRow';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {AppText} from '@components/text/AppText';
import {joinTexts} from '@domain/text';
import {sumTotalNok} from '@domain/trips/allowance';
import {formatRoute, getPerDiemBasis} from '@domain/trips/trips';
import {useRecord} from '@redux/records';
import {TRIP_ROUTES} from './routes';
import {useTripFormat} from './useTripFormat';

export function TripRow({trip, showsOwner}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatKm} = useTripFormat();
  const owner = useRecord('user', trip.userId);
  const parts = [
    showsOwner && owner?.name,
    trip.km > 0 && formatKm(trip.km),
    trip.overnight &&
      t('trips.nightCount', {count: getPerDiemBasis(trip).dayCount}),
  ];
  return (
    <ListRow
      leading={<DateStamp date={trip.date} />}
      title={formatRoute(trip)}
      subtitle={joinTexts(parts)}
      value={
        trip.rates && (
          <AppText variant="heading">
            {formatAmount(sumTotalNok([trip]))}
          </AppText>
        )
      }
      badges={<ReviewStatusBadge record={trip} />}
      onPress={() => navigation.navigate(TRIP_ROUTES.detail, {tripId: trip.id})}
    />
  );
}
