import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RejectSheet} from '@components/bottomSheets/RejectSheet';
import {useToast} from '@providers/ToastProvider';
import {approveRecords, rejectRecords} from '@redux/review';

const REASONS = ['distance', 'meals', 'purpose', 'passengers'];

/** Returns the two review actions, and the `sheet` that the screen must render for a rejection. */
export function useTripReview() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [rejectedTrip, setRejectedTrip] = useState(null);

  const approveTrip = async trip => {
    await dispatch(approveRecords('trip', [trip]));
    showToast(t('trips.approved'));
  };
  const rejectTrip = async reason => {
    await dispatch(rejectRecords('trip', [rejectedTrip], reason));
    showToast(t('trips.rejected'));
  };
  const sheet = rejectedTrip && (
    <RejectSheet
      title={t('trips.rejectTitle')}
      suggestions={REASONS.map(reason => t(`trips.rejectReasons.${reason}`))}
      onReject={rejectTrip}
      onClosed={() => setRejectedTrip(null)}
    />
  );
  return {approveTrip, openRejection: setRejectedTrip, sheet};
}
