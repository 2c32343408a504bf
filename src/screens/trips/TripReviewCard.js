import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ReviewButtons} from '@components/buttons/ReviewButtons';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Figure} from '@components/text/Figure';
import {canReviewRecord} from '@domain/review';
import {sumTotalNok} from '@domain/trips/allowance';
import {formatRoute, listMissingClaimDetails} from '@domain/trips/trips';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useRecord} from '@redux/records';
import {TRIP_ROUTES} from './routes';
import {useTripFormat} from './useTripFormat';

export function TripReviewCard({trip, onApprove, onReject}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatKm, formatTripDates} = useTripFormat();
  const user = useCurrentUser();
  const owner = useRecord('user', trip.userId);
  const warnings = listMissingClaimDetails(trip).map(detail =>
    t(`trips.rejectReasons.${detail}`),
  );
  return (
    <Card>
      <ListRow
        isFlush
        leading={<Avatar name={owner?.name} />}
        title={owner?.name}
        subtitle={formatTripDates(trip)}
        onPress={() =>
          navigation.navigate(TRIP_ROUTES.detail, {tripId: trip.id})
        }
      />
      <Stack gap="none">
        <AppText variant="heading" numberOfLines={2}>
          {formatRoute(trip)}
        </AppText>
        {trip.purpose ? (
          <AppText color="muted" numberOfLines={2}>
            {trip.purpose}
          </AppText>
        ) : null}
      </Stack>
      <Row wraps gap="md">
        <Figure label={t('trips.distance')} value={formatKm(trip.km)} />
        <Figure
          label={t('trips.perDiem')}
          value={formatAmount(trip.perDiemNok)}
        />
        <Figure
          label={t('common.total')}
          value={formatAmount(sumTotalNok([trip]))}
        />
      </Row>
      {warnings.length > 0 && (
        <Banner tone="warning" message={warnings.join('\n')} />
      )}
      {canReviewRecord(trip, user) ? (
        <ReviewButtons isCompact onReject={onReject} onApprove={onApprove} />
      ) : (
        <Banner tone="neutral" message={t('errors.own_review')} />
      )}
    </Card>
  );
}
