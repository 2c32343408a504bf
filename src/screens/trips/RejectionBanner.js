import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {translatePresetSentences} from '@domain/presets';

export function RejectionBanner({trip}) {
  const {t} = useTranslation();
  return trip.rejectReason ? (
    <Banner
      tone="danger"
      icon="undo-variant"
      message={t('trips.rejectedBecause', {
        reason: translatePresetSentences(t, trip.rejectReason),
      })}
    />
  ) : null;
}
