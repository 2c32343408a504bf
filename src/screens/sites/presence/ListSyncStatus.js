import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useFormat} from '@hooks/useFormat';
import {useSyncOverviewQuery} from '@redux/outbox';
import {selectSyncStatus} from '@redux/syncSlice';

/** Shows whether the list of people is live, or how old it is. */
export function ListSyncStatus() {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const {isOnline, isLive, error} = useSelector(selectSyncStatus);
  const lastSyncedAt = useSyncOverviewQuery().data?.lastSyncedAt;
  if (!lastSyncedAt) {
    return null;
  }
  const time = formatRelativeDateTime(lastSyncedAt);
  if (!isOnline || error) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('sites.now.offline', {time})}
      />
    );
  }
  return (
    <Row gap="xs">
      <Icon name="circle" size={10} color={isLive ? 'success' : 'muted'} />
      <AppText variant="caption" color="muted">
        {isLive ? t('sites.now.live') : t('sites.now.updated', {time})}
      </AppText>
    </Row>
  );
}
