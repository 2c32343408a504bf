import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RejectSheet} from '@components/bottomSheets/RejectSheet';
import {useToast} from '@providers/ToastProvider';
import {approveRecords, rejectRecords} from '@redux/review';

const TEXT_KEYS = {
  timeEntry: {
    approved: 'approval.approved',
    rejected: 'approval.rejected',
    rejectTitle: 'approval.rejectTitle',
    reasons: 'approval.reasons',
  },
  trip: {
    approved: 'trips.approved',
    rejected: 'trips.rejected',
    rejectTitle: 'trips.rejectTitle',
    reasons: 'trips.rejectReasons',
  },
};

/**
 * `saveApproval` and `openRejection` take records of `entity`, and the values that their texts
 * interpolate. The caller renders `sheet`, and a list passes `approvalCount` to its `TapGuard`.
 *
 * @param {keyof typeof TEXT_KEYS} entity
 */
export function useReview(entity) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [approvalCount, setApprovalCount] = useState(0);
  const [rejection, setRejection] = useState(null);
  const keys = TEXT_KEYS[entity];

  const saveApproval = async (records, textValues) => {
    await dispatch(approveRecords(entity, records));
    setApprovalCount(count => count + 1);
    showToast(t(keys.approved, textValues));
  };
  const openRejection = (records, textValues) =>
    setRejection({records, textValues});
  const saveRejection = async reason => {
    await dispatch(rejectRecords(entity, rejection.records, reason));
    showToast(t(keys.rejected, rejection.textValues));
  };
  const sheet = rejection && (
    <RejectSheet
      title={t(keys.rejectTitle, rejection.textValues)}
      suggestions={Object.values(t(keys.reasons, {returnObjects: true}))}
      onReject={saveRejection}
      onClosed={() => setRejection(null)}
    />
  );
  return {saveApproval, openRejection, approvalCount, sheet};
}
