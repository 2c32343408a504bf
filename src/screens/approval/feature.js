import {adjustmentPresenter} from './adjustmentPresenter';
import {BankAdjustmentScreen} from './BankAdjustmentScreen';
import {EmployeeHoursScreen} from './EmployeeHoursScreen';
import {EmployeeWeeksScreen} from './EmployeeWeeksScreen';
import {APPROVAL_DESTINATION, APPROVAL_ROUTES} from './routes';
import {submissionsSource} from './submissionsSource';

/** @type {import('@navigation/features').Feature} */
export const approvalFeature = {
  screens: {
    [APPROVAL_ROUTES.employees]: EmployeeWeeksScreen,
    [APPROVAL_ROUTES.employeeHours]: EmployeeHoursScreen,
    [APPROVAL_ROUTES.bankAdjustment]: BankAdjustmentScreen,
  },
  tiles: [
    {
      labelKey: 'approval.title',
      icon: 'clock-check-outline',
      accent: 'hours',
      destination: APPROVAL_DESTINATION,
      section: 'administration',
      minimumRole: 'supervisor',
    },
  ],
  attentionSources: [submissionsSource],
  recordPresenters: {timeBankAdjustment: adjustmentPresenter},
};
