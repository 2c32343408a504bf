import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '@providers/ServicesProvider';
import {mergeFromFeatures} from './features';

const NOTIFICATION_ROUTES = mergeFromFeatures('notificationRoutes');

/** Opens the screen that a tapped notification is about. */
export function useNotificationRouting() {
  const navigation = useNavigation();
  const {push} = useServices();
  useEffect(
    () =>
      push.onMessage(({id}) => {
        const [prefix, recordId] = id.split('/');
        const destination = NOTIFICATION_ROUTES[prefix]?.(recordId);
        if (destination) {
          navigation.navigate(...destination);
        }
      }),
    [navigation, push],
  );
}
