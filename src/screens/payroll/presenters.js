import {useTranslation} from 'react-i18next';
import {PAYROLL_ROUTES} from './routes';
import {usePayrollFormat} from './usePayrollFormat';

/** @type {import('@navigation/features').RecordPresenter} */
export const exportPresenter = {
  icon: 'file-export-outline',
  accent: 'administration',
  useDescription(payrollExport) {
    const {t} = useTranslation();
    const {formatPayrollPeriod} = usePayrollFormat();
    return {
      title: t('payroll.title'),
      subtitle: formatPayrollPeriod(payrollExport),
    };
  },
};

/** @type {import('@navigation/features').RecordPresenter} */
export const wageTypePresenter = {
  icon: 'format-list-numbered',
  accent: 'administration',
  useDescription({kind, number}) {
    const {t} = useTranslation();
    return {
      title: t(`wageKinds.${kind}`),
      subtitle: t('payroll.wageTypeNumber', {number}),
    };
  },
  getEditDestination: () => [PAYROLL_ROUTES.wageTypes],
};
