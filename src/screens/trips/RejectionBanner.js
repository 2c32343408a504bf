import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';

export function RejectionBanner({trip}) {
  const {t} = useTranslation();
  return trip.rejectReason ? (
    <Banner
      tone="danger"
      icon="undo-variant"
      message={t('trips.rejectedBecause', {reason: trip.rejectReason})}
    />
  ) : null;
}
