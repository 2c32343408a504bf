import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {SectionHeader} from '@components/layout/SectionHeader';
import {findWageType} from '@domain/payroll/wageTypes';
import {useRecordsQuery} from '@redux/records';
import {PayFigures} from './PayFigures';
import {usePayrollFormat} from './usePayrollFormat';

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
