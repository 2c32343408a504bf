import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {useAreNotificationsDenied} from '@hooks/useAreNotificationsDenied';
import {useFormat} from '@hooks/useFormat';
import {
  markNotificationsAsRead,
  useNotificationsQuery,
} from '@redux/notifications/notifications';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatDayTitle} = useFormat();
  const isPermissionDenied = useAreNotificationsDenied();
  const query = useNotificationsQuery();
  const unreadIds = (query.data ?? [])
    .filter(({isRead}) => !isRead)
    .map(({id}) => id);
  return (
    <Screen
      title={t('notifications.title')}
      footer={
        unreadIds.length > 0 && (
          <Button
            variant="secondary"
            icon="check-all"
            label={t('notifications.markAllAsRead')}
            onPress={() => dispatch(markNotificationsAsRead(unreadIds))}
          />
        )
      }>
      <QueryBoundary query={query}>
        {notifications => (
          <VirtualList
            isGrouped
            items={notifications}
            renderItem={item => <NotificationRow notification={item} />}
            getSectionTitle={({receivedAt}) => formatDayTitle(receivedAt)}
            header={
              isPermissionDenied && (
                <PermissionBanner
                  icon="bell-off-outline"
                  message={t('notifications.denied')}
                />
              )
            }
            empty={
              <EmptyState
                icon="bell-outline"
                accent="hours"
                title={t('notifications.empty')}
                message={t('notifications.emptyHint')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
