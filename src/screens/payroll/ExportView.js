import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {hasWageTypes, isDifferenceFile} from '@domain/payroll/exports';
import {usePayrollSummaryQuery} from '@redux/payroll/summary';
import {ExportTotals} from './ExportTotals';
import {ExportWarnings} from './ExportWarnings';
import {OverlapCard} from './OverlapCard';
import {PayFigures} from './PayFigures';
import {SelectionCard} from './SelectionCard';
import {ShareExportButton} from './ShareExportButton';
import {useEmployeeRows} from './useEmployeeRows';
import {usePayrollFormat} from './usePayrollFormat';
import {WageTypeTotals} from './WageTypeTotals';

function EmployeeRow({user, totals}) {
  const {t} = useTranslation();
  const {formatHours} = usePayrollFormat();
  return (
    <ListRow
      accessible
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={t('payroll.employeeNumber', {number: user.employeeNumber})}
      value={
        <PayFigures
          quantity={formatHours(totals.workedHours)}
          kroner={totals.allowanceNok}
        />
      }
    />
  );
}

function SummarySections(props) {
  const {t} = useTranslation();
  const {selection, summary} = props;
  const {rowCount, overlappingExports, totals} = summary;
  const isDifference = isDifferenceFile(selection, summary);
  return (
    <>
      {rowCount > 0 && <ExportTotals selection={selection} summary={summary} />}
      {rowCount === 0 && isDifference && (
        <Banner tone="success" message={t('payroll.everythingExported')} />
      )}
      {overlappingExports.length > 0 && <OverlapCard {...props} />}
      <ExportWarnings {...props} />
      {rowCount > 0 && hasWageTypes(selection) && (
        <WageTypeTotals lines={totals.lines} />
      )}
      {rowCount === 0 && !isDifference && (
        <EmptyState
          icon="file-export-outline"
          accent="administration"
          title={t('payroll.empty')}
          message={t('payroll.emptyHint')}
        />
      )}
    </>
  );
}

/** @param {{selection: import('@domain/payroll/exports').Selection, onChange: (changes: object) => void}} props */
export function ExportView(props) {
  const {t} = useTranslation();
  const {selection} = props;
  const query = usePayrollSummaryQuery(selection);
  const hasRows = query.data?.rowCount > 0;
  const employees = useEmployeeRows(hasRows ? query.data.employees : undefined);
  return (
    <>
      <Stack isFlexible>
        <VirtualList
          isGrouped
          items={employees}
          renderItem={employee => <EmployeeRow {...employee} />}
          getSectionTitle={() => t('payroll.employees')}
          header={
            <>
              <SelectionCard {...props} />
              <QueryBoundary query={query}>
                {summary => <SummarySections summary={summary} {...props} />}
              </QueryBoundary>
            </>
          }
        />
      </Stack>
      {hasRows && (
        <ScreenFooter>
          <ShareExportButton selection={selection} summary={query.data} />
        </ScreenFooter>
      )}
    </>
  );
}
