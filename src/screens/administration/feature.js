import {useTranslation} from 'react-i18next';
import {CompanyScreen} from './CompanyScreen';
import {ImportScreen} from './ImportScreen';
import {ADMINISTRATION_ROUTES} from './routes';
import {SetupChecklist} from './SetupChecklist';
import {UserFormScreen} from './UserFormScreen';
import {UserScreen} from './UserScreen';
import {UsersScreen} from './UsersScreen';

function useCompanyDescription(company) {
  const {t} = useTranslation();
  return {
    title: t('company.title'),
    subtitle: company.name,
    details: [company.orgNumber, t(`limits.sets.${company.workingTimeLimits}`)],
  };
}

function useUserDescription(user) {
  const {t} = useTranslation();
  return {
    title: user.name,
    subtitle: t(`roles.${user.role}`),
    details: [
      user.email,
      user.phone,
      user.employeeNumber,
      !user.active && t('sync.disabledUser'),
    ],
  };
}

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
  ],
  homeSections: [SetupChecklist],
  recordPresenters: {
    company: {
      icon: 'domain',
      accent: 'administration',
      useDescription: useCompanyDescription,
      getEditDestination: () => [ADMINISTRATION_ROUTES.company],
    },
    user: {
      icon: 'account-outline',
      accent: 'administration',
      useDescription: useUserDescription,
    },
  },
};
