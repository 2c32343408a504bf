import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {ROUTES} from '@navigation/routes';
import {useSyncOverviewQuery} from '@redux/outbox';

/** Links to the Sync screen while it has failed items or notices. */
export function SyncProblemBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useSyncOverviewQuery();
  const count = data ? data.failedItems.length + data.notices.length : 0;
  return count === 0 ? null : (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      message={t('sync.problemCount', {count})}
      actionLabel={t('sync.review')}
      onPress={() => navigation.navigate(ROUTES.sync)}
    />
  );
}
