import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {displayName} from '../../app.json';

// notifee rejects a trigger that is no longer in the future when it validates it.
const MIN_TRIGGER_DELAY_MS = 2000;

async function buildNotification(id, text) {
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: displayName,
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: displayName,
    body: text,
    android: {channelId, pressAction: {id: 'default'}},
  };
}

/** @returns {import('../services').PushService} */
export function createPushService() {
  const listeners = new Set();
  // A tap can start the app, and arrive before any screen listens.
  const undeliveredMessages = [];
  const deliverMessages = () => {
    if (listeners.size > 0) {
      for (const message of undeliveredMessages.splice(0)) {
        listeners.forEach(listener => listener(message));
      }
    }
  };
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      undeliveredMessages.push({id: detail.notification.id});
      deliverMessages();
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    getToken: async () => null,
    onMessage(listener) {
      listeners.add(listener);
      deliverMessages();
      return () => listeners.delete(listener);
    },
    async scheduleLocal(id, date, text) {
      const notification = await buildNotification(id, text);
      if (date.getTime() < Date.now() + MIN_TRIGGER_DELAY_MS) {
        await notifee.displayNotification(notification);
        return;
      }
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: date.getTime(),
      });
    },
    cancelLocal: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
  };
}
