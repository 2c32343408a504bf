import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/ServicesProvider';
import {Banner} from './Banner';

/** Says that a permission is denied, and links to the phone's settings. */
export function PermissionBanner({message, icon}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={message}
      actionLabel={t('common.openSettings')}
      onPress={permissions.openSettings}
    />
  );
}
