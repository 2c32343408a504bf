import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {translatePresetSentences} from '@domain/presets';
import {listRejectReasons} from '@domain/time/weekStatus';

/** Shows why any of `entries` were sent back. */
export function RejectionBanner({entries}) {
  const {t} = useTranslation();
  const reason = listRejectReasons(entries).join('\n');
  return reason ? (
    <Banner
      tone="danger"
      icon="undo-variant"
      message={t('time.rejected', {
        reason: translatePresetSentences(t, reason),
      })}
    />
  ) : null;
}
