import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';

export function MissingHistoryBanner() {
  const {t} = useTranslation();
  return (
    <Banner
      tone="info"
      icon="cloud-off-outline"
      message={t('limits.historyMissing')}
    />
  );
}
