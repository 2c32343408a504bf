import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {useForegroundEffect} from '@hooks/useForegroundEffect';
import {useServices} from '@providers/ServicesProvider';

/** Appears while notifications are denied. */
export function AlertPermissionBanner() {
  const {t} = useTranslation();
  const {push} = useServices();
  const [isGranted, setIsGranted] = useState(true);
  useForegroundEffect(
    useCallback(() => push.requestPermission().then(setIsGranted), [push]),
  );
  return isGranted ? null : (
    <PermissionBanner
      icon="bell-off-outline"
      message={t('certificates.notificationsDenied')}
    />
  );
}
