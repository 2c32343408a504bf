import {ROUTES} from '@navigation/routes';
import {SettingsScreen} from './SettingsScreen';

/** @type {import('@navigation/features').Feature} */
export const settingsFeature = {
  screens: {[ROUTES.settings]: SettingsScreen},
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
