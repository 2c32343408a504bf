export const PRIVACY_ROUTES = {privacy: 'Privacy'};
