import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {usePayrollSummaryQuery} from '@redux/payroll/summary';
import {APPROVAL_ROUTES} from '@screens/approval/routes';
import {TRIP_ROUTES} from '@screens/trips/routes';
import {useEmployeeRows} from './useEmployeeRows';
import {usePayrollFormat} from './usePayrollFormat';

function UnapprovedRow({work}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatHours} = usePayrollFormat();
  const {user, firstDate, submittedHours, draftHours, tripCount} = work;
  const hourParts = [
    submittedHours > 0 &&
      t('payroll.awaitingApproval', {hours: formatHours(submittedHours)}),
    draftHours > 0 &&
      t('payroll.notSubmitted', {hours: formatHours(draftHours)}),
    work.isClockedIn && t('payroll.stillClockedIn'),
  ].filter(Boolean);
  const tripParts =
    tripCount > 0 ? [t('trips.tripCount', {count: tripCount})] : [];
  const destination =
    hourParts.length > 0
      ? [APPROVAL_ROUTES.employeeHours, {userId: user.id, date: firstDate}]
      : [TRIP_ROUTES.list, {section: 'everyone', date: firstDate}];
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={[...hourParts, ...tripParts].join(' · ')}
      onPress={() => navigation.navigate(...destination)}
    />
  );
}

/** The users with hours or trips that the selected file excludes. */
export function UnapprovedScreen({route}) {
  const {t} = useTranslation();
  const {formatPayrollPeriod} = usePayrollFormat();
  const {selection} = route.params;
  const query = usePayrollSummaryQuery(selection);
  const rows = useEmployeeRows(query.data?.unapproved);
  return (
    <Screen
      overline={formatPayrollPeriod(selection)}
      title={t('payroll.unapproved')}>
      <QueryBoundary query={query}>
        {({unapproved}) =>
          unapproved.length > 0 ? (
            <VirtualList
              isGrouped
              items={rows}
              renderItem={work => <UnapprovedRow work={work} />}
              header={
                <AppText color="muted">{t('payroll.unapprovedHint')}</AppText>
              }
            />
          ) : (
            <EmptyState
              icon="check-all"
              accent="checklists"
              title={t('payroll.everythingApproved')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
