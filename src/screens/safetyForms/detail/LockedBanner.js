import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {isFinal} from '@domain/safetyForms/form';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';

/** Shows who finalized `form`, and when. It renders nothing for a draft. */
export function LockedBanner({form}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const finalizer = useRecord('user', form.finalizedById);
  return isFinal(form) ? (
    <Banner
      tone="success"
      icon="lock-check-outline"
      message={t('safetyForms.locked', {
        name: finalizer?.name ?? '',
        time: formatRelativeDateTime(form.finalizedAt),
      })}
    />
  ) : null;
}
