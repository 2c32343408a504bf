/** @returns {import('../../src/services').PushService} Records notifications in the device state. */
export function createFakePushService({device, clock}) {
  const listOthers = id =>
    device
      .getState()
      .notifications.filter(notification => notification.id !== id);
  return {
    requestPermission: async () => device.getState().areNotificationsAllowed,
    getToken: async () => null,
    onMessage: listener =>
      device.subscribe('tappedNotification', message => {
        if (message) {
          device.setState({tappedNotification: null});
          listener(message);
        }
      }),
    scheduleLocal: async (id, date, text) =>
      device.setState({
        notifications: [
          ...listOthers(id),
          {id, date: date.toISOString(), text},
        ],
      }),
    cancelLocal: async id => device.setState({notifications: listOthers(id)}),
    listScheduledIds: async () =>
      device
        .getState()
        .notifications.filter(({date}) => Date.parse(date) > clock.now())
        .map(({id}) => id),
  };
}
