import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {translatePresetSentences} from '@domain/presets';
import {listRejectReasons} from '@domain/review';

/** Shows the rejection reasons of `records`, or nothing if none is rejected. */
export function RejectionBanner({records}) {
  const {t} = useTranslation();
  const reason = listRejectReasons(records).join('\n');
  return reason ? (
    <Banner
      tone="danger"
      icon="undo-variant"
      message={t('review.rejectedBecause', {
        reason: translatePresetSentences(t, reason),
      })}
    />
  ) : null;
}
