import {TIME_ROUTES} from '@screens/time/routes';
import {CompanyScreen} from './CompanyScreen';
import {ImportScreen} from './ImportScreen';
import {ADMINISTRATION_PRESENTERS} from './presenters';
import {ADMINISTRATION_ROUTES} from './routes';
import {SetupChecklist} from './SetupChecklist';
import {UserFormScreen} from './UserFormScreen';
import {UserScreen} from './UserScreen';
import {UsersScreen} from './UsersScreen';

const ADMIN_TILE = {
  accent: 'administration',
  section: 'administration',
  minimumRole: 'admin',
};

/** @type {import('@navigation/features').Feature} */
export const administrationFeature = {
  screens: {
    [ADMINISTRATION_ROUTES.company]: CompanyScreen,
    [ADMINISTRATION_ROUTES.users]: UsersScreen,
    [ADMINISTRATION_ROUTES.user]: UserScreen,
    [ADMINISTRATION_ROUTES.userForm]: UserFormScreen,
    [ADMINISTRATION_ROUTES.import]: ImportScreen,
  },
  tiles: [
    {
      ...ADMIN_TILE,
      labelKey: 'users.title',
      icon: 'account-group-outline',
      destination: [ADMINISTRATION_ROUTES.users],
    },
    {
      ...ADMIN_TILE,
      labelKey: 'company.title',
      icon: 'domain',
      destination: [ADMINISTRATION_ROUTES.company],
    },
    {
      ...ADMIN_TILE,
      labelKey: 'limits.title',
      icon: 'scale-balance',
      destination: [TIME_ROUTES.limits],
    },
  ],
  homeSections: [SetupChecklist],
  recordPresenters: ADMINISTRATION_PRESENTERS,
};
