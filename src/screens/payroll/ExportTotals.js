import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {TotalCard} from '@components/cards/TotalCard';
import {SectionHeader} from '@components/layout/SectionHeader';
import {hasWageTypes, isDifferenceFile} from '@domain/payroll/exports';
import {findWageType} from '@domain/payroll/wageTypes';
import {useRecordsQuery} from '@redux/records';
import {PayFigures} from './PayFigures';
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

/** The total of each wage type in a payroll system's file. */
export function WageTypeTotals({lines}) {
  const {t} = useTranslation();
  const {formatQuantity} = usePayrollFormat();
  const {data: wageTypes = []} = useRecordsQuery({entity: 'wageType'});
  const describeNumber = kind => {
    const number = findWageType(wageTypes, kind)?.number;
    return number
      ? t('payroll.wageTypeNumber', {number})
      : t('payroll.noWageTypeNumber');
  };
  return (
    <>
      <SectionHeader title={t('payroll.wageTypes')} />
      <RowGroup>
        {lines.map(line => (
          <ListRow
            key={line.kind}
            accessible
            title={t(`wageKinds.${line.kind}`)}
            subtitle={describeNumber(line.kind)}
            value={
              <PayFigures
                quantity={formatQuantity(line)}
                kroner={line.amountNok}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
