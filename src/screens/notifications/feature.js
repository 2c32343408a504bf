import {KIND_ROUTES} from './kinds';
import {NotificationsScreen} from './NotificationsScreen';
import {NotificationWatcher} from './NotificationWatcher';
import {NOTIFICATION_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const notificationsFeature = {
  screens: {[NOTIFICATION_ROUTES.list]: NotificationsScreen},
  backgroundTasks: [NotificationWatcher],
  notificationRoutes: KIND_ROUTES,
};
