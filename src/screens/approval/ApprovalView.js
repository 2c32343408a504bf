import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {VirtualList} from '@components/lists/VirtualList';
import {useSubmissionsQuery} from '@redux/approval/queries';
import {TapGuard} from '@screens/review/TapGuard';
import {useReview} from '@screens/review/useReview';
import {ApprovalLinks} from './ApprovalLinks';
import {SubmissionCard} from './SubmissionCard';
import {WaitingWeekHeader} from './WaitingWeekHeader';

const PAGE_SIZE = 20;

/** The weeks that wait for review, oldest first. */
export function ApprovalView() {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSubmissionsQuery({limit});
  const {saveApproval, openRejection, approvalCount, sheet} =
    useReview('timeEntry');
  const renderSubmission = ({user, week, waitingCount, isFirstOfWeek}) => (
    <>
      {isFirstOfWeek && (
        <WaitingWeekHeader week={week} waitingCount={waitingCount} />
      )}
      <SubmissionCard
        user={user}
        week={week}
        onApprove={saveApproval}
        onReject={openRejection}
      />
    </>
  );
  return (
    <TapGuard contentKey={approvalCount}>
      <QueryBoundary query={query}>
        {submissions => (
          <VirtualList
            items={submissions}
            renderItem={renderSubmission}
            header={<ApprovalLinks />}
            empty={
              <EmptyState
                icon="check-all"
                accent="checklists"
                title={t('approval.empty')}
                message={t('approval.emptyHint')}
              />
            }
            onEndReached={() =>
              submissions.length === limit && setLimit(limit + PAGE_SIZE)
            }
          />
        )}
      </QueryBoundary>
      {sheet}
    </TapGuard>
  );
}
