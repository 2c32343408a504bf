export const SITE_ROUTES = {
  checkIn: 'CheckIn',
};
