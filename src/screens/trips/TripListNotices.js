import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useReviewableTripCountQuery} from '@redux/approval/queries';
import {useRecordsQuery} from '@redux/records';
import {TRIP_ROUTES} from './routes';

/** Links to the trips that the month's list does not show. */
export function TripListNotices({period, archiveQuery}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {data: reviewableCount} = useReviewableTripCountQuery();
  const {data: [earlierDraft] = []} = useRecordsQuery({
    entity: 'trip',
    userId: user.id,
    status: ['draft', 'rejected'],
    before: period.firstDate,
    isDescending: true,
    limit: 1,
  });
  return (
    <>
      {archiveQuery.isError && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('trips.archiveUnavailable')}
          actionLabel={t('common.retry')}
          onPress={archiveQuery.refetch}
        />
      )}
      {reviewableCount > 0 && (
        <Banner
          tone="info"
          icon="check-decagram-outline"
          message={t('trips.awaitingApproval', {count: reviewableCount})}
          actionLabel={t('trips.approvalTitle')}
          onPress={() => navigation.navigate(TRIP_ROUTES.approval)}
        />
      )}
      {earlierDraft && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          message={t('trips.earlierDraft')}
          actionLabel={t('trips.showTrip')}
          onPress={() =>
            navigation.navigate(TRIP_ROUTES.detail, {tripId: earlierDraft.id})
          }
        />
      )}
    </>
  );
}
