import {ROUTES} from '@navigation/routes';
import {ChangePasswordScreen} from '@screens/auth/ChangePasswordScreen';
import {AUTH_ROUTES} from '@screens/auth/routes';
import {SettingsScreen} from './SettingsScreen';

/** @type {import('@navigation/features').Feature} */
export const settingsFeature = {
  screens: {
    [ROUTES.settings]: SettingsScreen,
    [AUTH_ROUTES.changePassword]: ChangePasswordScreen,
  },
  tiles: [
    {
      labelKey: 'settings.title',
      icon: 'account-cog-outline',
      accent: 'administration',
      destination: [ROUTES.settings],
      section: 'account',
    },
    {
      labelKey: 'sync.title',
      icon: 'cloud-sync-outline',
      accent: 'administration',
      destination: [ROUTES.sync],
      section: 'account',
    },
  ],
};
