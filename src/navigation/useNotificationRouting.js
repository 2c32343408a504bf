import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {markNotificationsAsRead} from '@redux/notifications/notifications';
import {mergeFromFeatures} from './features';

const NOTIFICATION_ROUTES = mergeFromFeatures('notificationRoutes');

/** Opens the screen that a tapped notification is about, and marks the notification as read. */
export function useNotificationRouting() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {push} = useServices();
  useEffect(
    () =>
      push.onMessage(({id}) => {
        const [prefix, recordId] = id.split('/');
        const destination = NOTIFICATION_ROUTES[prefix]?.(recordId);
        if (destination) {
          navigation.navigate(...destination);
          dispatch(markNotificationsAsRead([id]));
        }
      }),
    [dispatch, navigation, push],
  );
}
