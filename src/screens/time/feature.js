import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {EntryHistoryScreen} from './EntryHistoryScreen';
import {HoursScreen} from './HoursScreen';
import {LimitsScreen} from './LimitsScreen';
import {
  LONG_SHIFT_NOTIFICATION_ID,
  LongShiftReminder,
} from './LongShiftReminder';
import {openWeeksSource} from './openWeeksSource';
import {TIME_ROUTES} from './routes';
import {timeEntryPresenter} from './timeEntryPresenter';
import {TimeEntryScreen} from './TimeEntryScreen';
import {TimesheetScreen} from './TimesheetScreen';

/** @type {import('@navigation/features').Feature} */
export const timeFeature = {
  tab: {
    route: TAB_ROUTES.hours,
    labelKey: 'time.title',
    icon: 'clock-outline',
    activeIcon: 'clock',
    Component: HoursScreen,
  },
  screens: {
    [TIME_ROUTES.entry]: TimeEntryScreen,
    [TIME_ROUTES.entryHistory]: EntryHistoryScreen,
    [TIME_ROUTES.timesheet]: TimesheetScreen,
    [TIME_ROUTES.limits]: LimitsScreen,
  },
  tiles: [
    {
      labelKey: 'time.bank',
      icon: 'piggy-bank-outline',
      accent: 'hours',
      destination: getTabDestination(TAB_ROUTES.hours, {section: 'bank'}),
      section: 'modules',
    },
    {
      labelKey: 'timesheet.title',
      icon: 'file-clock-outline',
      accent: 'hours',
      destination: [TIME_ROUTES.timesheet],
      section: 'modules',
    },
  ],
  attentionSources: [openWeeksSource],
  recordPresenters: {timeEntry: timeEntryPresenter},
  backgroundTasks: [LongShiftReminder],
  notificationRoutes: {
    [LONG_SHIFT_NOTIFICATION_ID]: () => getTabDestination(TAB_ROUTES.home),
  },
};
