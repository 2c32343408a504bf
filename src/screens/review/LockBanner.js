import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';

/** Tells the owner why a submitted or approved `record` is read-only. */
export function LockBanner({record: {status}}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone={status === 'approved' ? 'success' : 'info'}
      icon="lock-outline"
      message={t(`errors.record_${status}`)}
    />
  );
}
