import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {HOUR_MS} from '@domain/calendar';
import {permissionMutex} from './permissionMutex';
import {createPushService} from './push';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const DENIED = {authorizationStatus: AuthorizationStatus.DENIED};
const TAP = {notification: {id: 'certificate/1'}};

const waitForPromises = () => new Promise(setImmediate);

function emitEvent(type) {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  return handleEvent({type, detail: TAP});
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue(DENIED);
  notifee.requestPermission.mockResolvedValue(DENIED);
});

describe('requestPermission', () => {
  test('prompts once for any number of calls', async () => {
    const push = createPushService();

    await Promise.all([push.requestPermission(), push.requestPermission()]);

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('reports a grant made in the system settings after a denial', async () => {
    const push = createPushService();
    await push.requestPermission();
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });

    expect(await push.requestPermission()).toBe(true);
  });

  test('does not prompt during another permission request', async () => {
    const releaseMutex = await permissionMutex.acquire();

    const request = createPushService().requestPermission();
    await waitForPromises();
    const promptCount = notifee.requestPermission.mock.calls.length;
    releaseMutex();
    await request;

    expect(promptCount).toBe(0);
  });
});

describe('scheduleLocal', () => {
  test('sets an inexact alarm that fires in Doze mode', async () => {
    const timestamp = Date.now() + HOUR_MS;

    await createPushService().scheduleLocal('a', new Date(timestamp), 'Text');

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({id: 'a', body: 'Text'}),
      expect.objectContaining({
        timestamp,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      }),
    );
  });

  test('displays a notification whose date has passed', async () => {
    await createPushService().scheduleLocal('a', new Date(0), 'Text');

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({id: 'a'}),
    );
  });

  test.each([
    ['android', 'Gap &lt;b 5 cm'],
    ['ios', 'Gap <b 5 cm'],
  ])('keeps markup as text on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createPushService().scheduleLocal('a', new Date(0), 'Gap <b 5 cm');

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      expectedBody,
    );
  });
});

describe('onMessage', () => {
  test('reports a tap', async () => {
    const listener = jest.fn();
    createPushService().onMessage(listener);

    await emitEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([[{id: 'certificate/1'}]]);
  });

  test('ignores a dismissal', async () => {
    const listener = jest.fn();
    createPushService().onMessage(listener);

    await emitEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the tap that started the app to the first listener', async () => {
    notifee.getInitialNotification.mockResolvedValue(TAP);
    const push = createPushService();
    await waitForPromises();
    const listener = jest.fn();

    push.onMessage(listener);

    expect(listener.mock.calls).toEqual([[{id: 'certificate/1'}]]);
  });
});
