import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import Mustache from 'mustache';
import {Platform} from 'react-native';
import {lightTheme} from '@constants/theme';
import {displayName} from '../../app.json';
import {permissionMutex} from './permissionMutex';

// notifee rejects a trigger that is no longer in the future when it validates it.
const MIN_TRIGGER_DELAY_MS = 2000;

async function buildNotification(id, text) {
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: displayName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // On Android, notifee parses the text as HTML.
  const body = Platform.OS === 'android' ? Mustache.escape(text) : text;
  return {
    id,
    title: displayName,
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primary,
      style: {type: AndroidStyle.BIGTEXT, text: body},
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function scheduleLocal(id, date, text) {
  const notification = await buildNotification(id, text);
  if (date.getTime() < Date.now() + MIN_TRIGGER_DELAY_MS) {
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: date.getTime(),
    // This type fires in Doze mode, and needs no permission because it is inexact.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
}

/**
 * Returns a function that requests permission on its first call, and afterwards reads the setting.
 * On Android every request pauses the activity, so a request on each foreground event would loop.
 */
function createPermissionRequest() {
  let hasRequested = false;
  return () =>
    permissionMutex.runExclusive(async () => {
      const {authorizationStatus} = await (hasRequested
        ? notifee.getNotificationSettings()
        : notifee.requestPermission());
      hasRequested = true;
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    });
}

/** Returns `onMessage`. A tap can start the app, so taps are queued until there is a listener. */
function listenToTaps() {
  const listeners = new Set();
  const queuedIds = new Set();
  const deliverTaps = () => {
    if (listeners.size > 0) {
      queuedIds.forEach(id => listeners.forEach(listener => listener({id})));
      queuedIds.clear();
    }
  };
  const queueTap = ({notification}) => {
    queuedIds.add(notification.id);
    deliverTaps();
  };
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      queueTap(detail);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    // Android drops an event that is sent before JavaScript has started.
    notifee.getInitialNotification().then(tap => tap && queueTap(tap));
  }
  return listener => {
    listeners.add(listener);
    deliverTaps();
    return () => listeners.delete(listener);
  };
}

/** @returns {import('../services').PushService} */
export function createPushService() {
  return {
    requestPermission: createPermissionRequest(),
    getToken: async () => null,
    onMessage: listenToTaps(),
    scheduleLocal,
    cancelLocal: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
  };
}
