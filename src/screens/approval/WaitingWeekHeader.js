import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {SectionHeader} from '@components/layout/SectionHeader';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {planBulkApproval} from '@redux/approval/bulkApproval';
import {approveRecords} from '@redux/review';

export function WaitingWeekHeader({week, waitingCount}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {number} = week;

  const approveUnflagged = async () => {
    const plan = await dispatch(planBulkApproval(week));
    const {entries, unflaggedCount: count, flaggedCount} = plan;
    if (count === 0) {
      showToast(t('approval.allFlagged'), 'info');
      return;
    }
    const sentences = [
      t('approval.bulkMessage'),
      flaggedCount > 0 && t('approval.bulkFlagged', {count: flaggedCount}),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('approval.bulkTitle', {number, count}),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('review.approve'),
    });
    if (isConfirmed) {
      await dispatch(approveRecords('timeEntry', entries));
      showToast(t('approval.bulkApproved', {number, count}));
    }
  };
  return (
    <SectionHeader
      title={t('approval.waiting', {number, count: waitingCount})}
      actionLabel={waitingCount > 1 && t('approval.approveUnflagged')}
      onAction={approveUnflagged}
    />
  );
}
