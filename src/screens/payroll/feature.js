import {ChangesScreen} from './ChangesScreen';
import {PayrollScreen} from './PayrollScreen';
import {exportPresenter, wageTypePresenter} from './presenters';
import {PAYROLL_ROUTES} from './routes';
import {UnapprovedScreen} from './UnapprovedScreen';
import {WageTypesScreen} from './WageTypesScreen';

/** @type {import('@navigation/features').Feature} */
export const payrollFeature = {
  screens: {
    [PAYROLL_ROUTES.export]: PayrollScreen,
    [PAYROLL_ROUTES.unapproved]: UnapprovedScreen,
    [PAYROLL_ROUTES.changes]: ChangesScreen,
    [PAYROLL_ROUTES.wageTypes]: WageTypesScreen,
  },
  tiles: [
    {
      labelKey: 'payroll.title',
      icon: 'file-export-outline',
      accent: 'administration',
      destination: [PAYROLL_ROUTES.export],
      section: 'administration',
      minimumRole: 'admin',
    },
  ],
  recordPresenters: {
    payrollExport: exportPresenter,
    wageType: wageTypePresenter,
  },
};
