import {useTranslation} from 'react-i18next';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {useAreNotificationsDenied} from '@hooks/useAreNotificationsDenied';

/** Appears while notifications are denied. */
export function AlertPermissionBanner() {
  const {t} = useTranslation();
  return useAreNotificationsDenied() ? (
    <PermissionBanner
      icon="bell-off-outline"
      message={t('certificates.notificationsDenied')}
    />
  ) : null;
}
