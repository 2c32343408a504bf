import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {selectIsOnline} from '@redux/syncSlice';

/** Says, while the phone is offline, that the screen's actions need a connection. */
export function ConnectionBanner() {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('users.needsConnection')}
    />
  );
}
