import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {joinTexts} from '@domain/text';
import {sumBy} from '@utils/collections';
import {PAYROLL_ROUTES} from './routes';
import {usePayrollFormat} from './usePayrollFormat';

function WarningRow({icon, accent = 'machines', ...rowProps}) {
  return (
    <ListRow
      leading={<AccentIcon icon={icon} accent={accent} />}
      {...rowProps}
    />
  );
}

/** The conditions that block the export, and the pay that it would exclude. */
export function ExportWarnings({selection, summary, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDates, formatHours} = usePayrollFormat();
  const {missingWageKinds, unapproved, changedPeriods, skippedPeriod} = summary;
  const changeCount = sumBy(changedPeriods, period => period.changeCount);
  const hours = sumBy(
    unapproved,
    work => work.submittedHours + work.draftHours,
  );
  const tripCount = sumBy(unapproved, work => work.tripCount);
  const unapprovedParts = [
    hours > 0 && formatHours(hours),
    tripCount > 0 && t('trips.tripCount', {count: tripCount}),
    t('payroll.employeeCount', {count: unapproved.length}),
  ];
  return (
    <RowGroup>
      {missingWageKinds.length > 0 && (
        <WarningRow
          icon="format-list-numbered"
          accent="deviations"
          title={t('payroll.missingWageTypes', {
            count: missingWageKinds.length,
          })}
          subtitle={t('payroll.missingWageTypesHint')}
          onPress={() =>
            navigation.navigate(PAYROLL_ROUTES.wageTypes, {
              missingKinds: missingWageKinds,
            })
          }
        />
      )}
      {unapproved.length > 0 && (
        <WarningRow
          icon="clock-alert-outline"
          title={t('payroll.unapprovedLeftOut')}
          subtitle={joinTexts(unapprovedParts)}
          onPress={() =>
            navigation.navigate(PAYROLL_ROUTES.unapproved, {selection})
          }
        />
      )}
      {changeCount > 0 && (
        <WarningRow
          icon="file-compare"
          title={t('payroll.changeCount', {count: changeCount})}
          subtitle={t('payroll.changesHint')}
          onPress={() =>
            navigation.navigate(PAYROLL_ROUTES.changes, {selection})
          }
        />
      )}
      {skippedPeriod && (
        <WarningRow
          icon="calendar-alert-outline"
          title={t('payroll.skipped')}
          subtitle={formatDates(skippedPeriod)}
          onPress={() => onChange(skippedPeriod)}
        />
      )}
    </RowGroup>
  );
}
