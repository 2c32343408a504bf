import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {MonthStepper} from '@components/inputs/MonthStepper';
import {Screen} from '@components/layout/Screen';
import {getMonth} from '@domain/calendar';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {buildTimesheetReport} from '@reports/time/timesheetReport';
import {EntryTotals} from './EntryTotals';
import {TimesheetList} from './TimesheetList';
import {useTimesheet} from './useTimesheet';

function MonthSummary({timesheet}) {
  return <EntryTotals entries={timesheet.entries} />;
}

export function TimesheetScreen({navigation, route}) {
  const {t} = useTranslation();
  const ownId = useCurrentUser().id;
  const today = useToday();
  const {userId = ownId, date = today} = route.params ?? {};
  const user = useRecord('user', userId);
  const query = useTimesheet(userId, getMonth(date));
  const timesheet = query.data;
  return (
    <Screen
      overline={user?.name}
      title={t('timesheet.title')}
      footer={
        timesheet?.entries.length > 0 && (
          <ShareReportButton
            variant="primary"
            buildReport={context => buildTimesheetReport(context, timesheet)}
          />
        )
      }>
      <TimesheetList
        isDetailed
        query={query}
        stepper={
          <MonthStepper
            date={date}
            onChange={value => navigation.setParams({date: value})}
          />
        }
        Summary={MonthSummary}
        dayStyle="dayMonth"
        empty={
          <EmptyState
            icon="file-clock-outline"
            accent="hours"
            title={t('timesheet.empty')}
            message={t('timesheet.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
