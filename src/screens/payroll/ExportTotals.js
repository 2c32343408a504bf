import {useTranslation} from 'react-i18next';
import {TotalCard} from '@components/cards/TotalCard';
import {hasWageTypes, isDifferenceFile} from '@domain/payroll/exports';
import {usePayrollFormat} from './usePayrollFormat';

export function ExportTotals({selection, summary}) {
  const {t} = useTranslation();
  const {formatHours, formatKroner} = usePayrollFormat();
  const {totals, employees} = summary;
  const isDifference = isDifferenceFile(selection, summary);
  const options = {signDisplay: isDifference ? 'exceptZero' : 'auto'};
  const employeeCount = {
    label: t('payroll.employees'),
    value: String(employees.length),
  };
  const allowance = {
    label: t('trips.title'),
    value: formatKroner(totals.allowanceNok),
  };
  const overtime = {
    label: t('payroll.overtime'),
    value: formatHours(totals.overtimeHours, options),
  };
  if (totals.workedHours === 0 && totals.allowanceNok !== 0) {
    return <TotalCard {...allowance} parts={[employeeCount]} />;
  }
  return (
    <TotalCard
      label={t(isDifference ? 'payroll.changedHours' : 'payroll.approvedHours')}
      value={formatHours(totals.workedHours, options)}
      parts={[
        employeeCount,
        overtime,
        ...(hasWageTypes(selection) ? [allowance] : []),
      ]}
    />
  );
}
