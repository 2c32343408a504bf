import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {AppText} from '@components/text/AppText';
import {getOsloTime} from '@domain/calendar';
import {
  getNotificationBody,
  getNotificationTitle,
} from '@domain/notifications/inbox';
import {markNotificationsAsRead} from '@redux/notifications/notifications';
import {KIND_APPEARANCES, KIND_ROUTES} from './kinds';

/** @param {{notification: import('@domain/notifications/inbox').Notification}} props */
export function NotificationRow({notification}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {id, kind, recordId, receivedAt, isRead} = notification;
  const openRecord = () => {
    navigation.navigate(...KIND_ROUTES[kind](recordId));
    return dispatch(markNotificationsAsRead([id]));
  };
  return (
    <ListRow
      leading={<AccentIcon {...KIND_APPEARANCES[kind]} />}
      title={getNotificationTitle(t, notification)}
      subtitle={getNotificationBody(t, notification)}
      value={
        <AppText variant="caption" color="muted">
          {getOsloTime(receivedAt)}
        </AppText>
      }
      badges={
        !isRead && (
          <StatusBadge
            tone="info"
            icon="circle-medium"
            label={t('notifications.unread')}
          />
        )
      }
      onPress={openRecord}
    />
  );
}
