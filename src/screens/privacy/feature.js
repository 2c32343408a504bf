import {PrivacyScreen} from './PrivacyScreen';
import {PRIVACY_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const privacyFeature = {
  screens: {[PRIVACY_ROUTES.privacy]: PrivacyScreen},
  tiles: [
    {
      labelKey: 'privacy.title',
      icon: 'shield-account-outline',
      accent: 'administration',
      destination: [PRIVACY_ROUTES.privacy],
      section: 'account',
    },
  ],
};
