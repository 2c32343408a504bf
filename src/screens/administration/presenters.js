import {useTranslation} from 'react-i18next';
import {ADMINISTRATION_ROUTES} from './routes';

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

/** @type {Record<string, import('@navigation/features').RecordPresenter>} */
export const ADMINISTRATION_PRESENTERS = {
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
};
