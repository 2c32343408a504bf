import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RejectSheet} from '@components/bottomSheets/RejectSheet';
import {useToast} from '@providers/ToastProvider';
import {approveRecords, rejectRecords} from '@redux/review';

/** `approveWeek` and `openRejection` take `{user, week, entries}`. The caller renders `sheet`. */
export function useWeekReview() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [rejection, setRejection] = useState(null);
  const getTextValues = ({user, week}) => ({
    name: user.name,
    number: week.number,
  });

  const approveWeek = async submission => {
    await dispatch(approveRecords('timeEntry', submission.entries));
    showToast(t('approval.approved', getTextValues(submission)));
  };
  const rejectWeek = async reason => {
    await dispatch(rejectRecords('timeEntry', rejection.entries, reason));
    showToast(t('approval.rejected', getTextValues(rejection)));
  };
  const sheet = rejection && (
    <RejectSheet
      title={t('approval.rejectTitle', getTextValues(rejection))}
      suggestions={[
        t('approval.reasons.missingBreak'),
        t('approval.reasons.wrongProject'),
        t('approval.reasons.wrongTimes'),
        t('approval.reasons.missingDay'),
      ]}
      onReject={rejectWeek}
      onClosed={() => setRejection(null)}
    />
  );
  return {sheet, approveWeek, openRejection: setRejection};
}
