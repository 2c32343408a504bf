export const NOTIFICATION_ROUTES = {
  list: 'Notifications',
};
