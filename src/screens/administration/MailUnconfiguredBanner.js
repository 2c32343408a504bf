import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';

export function MailUnconfiguredBanner() {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="email-off-outline"
      message={t('users.mailMissing')}
    />
  );
}
