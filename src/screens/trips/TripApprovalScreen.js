import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {Screen} from '@components/layout/Screen';
import {SectionHeader} from '@components/layout/SectionHeader';
import {RecordList} from '@components/lists/RecordList';
import {useReviewableTripCountQuery} from '@redux/approval/queries';
import {TripReviewCard} from './TripReviewCard';
import {useTripReview} from './useTripReview';

export function TripApprovalScreen() {
  const {t} = useTranslation();
  const {approveTrip, openRejection, sheet} = useTripReview();
  const {data: count} = useReviewableTripCountQuery();
  return (
    <Screen title={t('trips.approvalTitle')}>
      <RecordList
        query={{entity: 'trip', status: 'submitted'}}
        header={
          count > 0 && (
            <SectionHeader title={t('trips.awaitingApproval', {count})} />
          )
        }
        renderItem={trip => (
          <TripReviewCard
            trip={trip}
            onApprove={() => approveTrip(trip)}
            onReject={() => openRejection(trip)}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            accent="checklists"
            title={t('trips.nothingToApprove')}
            message={t('trips.nothingToApproveHint')}
          />
        }
      />
      {sheet}
    </Screen>
  );
}
