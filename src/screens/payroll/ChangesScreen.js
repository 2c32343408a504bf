import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {hasWageTypes} from '@domain/payroll/exports';
import {usePayrollSummaryQuery} from '@redux/payroll/summary';
import {ChangeRow} from './ChangeRow';
import {PAYROLL_ROUTES} from './routes';
import {usePayrollFormat} from './usePayrollFormat';

/** Returns each period's changes, followed by one row without a change for its button. */
function listRows(changedPeriods) {
  return changedPeriods.flatMap(({period, changeCount, changes}) => [
    ...changes.map(change => ({
      id: `${change.recordId}/${change.date}`,
      period,
      change,
    })),
    {id: period.from, period, unlistedCount: changeCount - changes.length},
  ]);
}

/** The records that were approved or corrected after their period was exported. */
export function ChangesScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatPayrollPeriod} = usePayrollFormat();
  const {selection} = route.params;
  const query = usePayrollSummaryQuery(selection);

  const selectPeriod = period =>
    navigation.popTo(PAYROLL_ROUTES.export, {
      selection: {...selection, ...period, scope: 'unexported'},
    });
  const renderRow = ({change, period, unlistedCount}) =>
    change ? (
      <ChangeRow change={change} hasWageTypes={hasWageTypes(selection)} />
    ) : (
      <>
        {unlistedCount > 0 && (
          <ListRow title={t('payroll.moreChanges', {number: unlistedCount})} />
        )}
        <Button
          variant="text"
          icon="file-export-outline"
          label={t('payroll.exportChanges')}
          onPress={() => selectPeriod(period)}
        />
      </>
    );
  return (
    <Screen title={t('payroll.changes')}>
      <QueryBoundary query={query}>
        {({changedPeriods}) => (
          <VirtualList
            isGrouped
            items={listRows(changedPeriods)}
            renderItem={renderRow}
            getSectionTitle={row => formatPayrollPeriod(row.period)}
            header={
              changedPeriods.length > 0 && (
                <AppText color="muted">{t('payroll.changesIntro')}</AppText>
              )
            }
            empty={
              <EmptyState
                icon="check-all"
                accent="checklists"
                title={t('payroll.noChanges')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
