import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {Screen} from '@components/layout/Screen';
import {SectionHeader} from '@components/layout/SectionHeader';
import {RecordList} from '@components/lists/RecordList';
import {useReviewableTripCountQuery} from '@redux/approval/queries';
import {TapGuard} from '@screens/review/TapGuard';
import {useReview} from '@screens/review/useReview';
import {TripReviewCard} from './TripReviewCard';

export function TripApprovalScreen() {
  const {t} = useTranslation();
  const {saveApproval, openRejection, approvalCount, sheet} = useReview('trip');
  const {data: count} = useReviewableTripCountQuery();
  return (
    <Screen title={t('trips.approvalTitle')}>
      <TapGuard contentKey={approvalCount}>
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
              onApprove={() => saveApproval([trip])}
              onReject={() => openRejection([trip])}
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
      </TapGuard>
      {sheet}
    </Screen>
  );
}
