import {useTranslation} from 'react-i18next';
import {AppText} from '@components/text/AppText';
import {useFormat} from '@hooks/useFormat';
import {useSyncOverviewQuery} from '@redux/outbox';

export function LastSyncedText() {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const lastSyncedAt = useSyncOverviewQuery().data?.lastSyncedAt;
  return lastSyncedAt ? (
    <AppText variant="caption" color="muted" align="center">
      {t('sync.lastSynced', {time: formatRelativeDateTime(lastSyncedAt)})}
    </AppText>
  ) : null;
}
