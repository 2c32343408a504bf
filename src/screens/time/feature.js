import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {HoursScreen} from './HoursScreen';
import {
  LONG_SHIFT_NOTIFICATION_ID,
  LongShiftReminder,
} from './LongShiftReminder';
import {TIME_ROUTES} from './routes';
import {timeEntryPresenter} from './timeEntryPresenter';
import {TimeEntryScreen} from './TimeEntryScreen';

/** @type {import('@navigation/features').Feature} */
export const timeFeature = {
  tab: {
    route: TAB_ROUTES.hours,
    labelKey: 'time.title',
    icon: 'clock-outline',
    activeIcon: 'clock',
    Component: HoursScreen,
  },
  screens: {[TIME_ROUTES.entry]: TimeEntryScreen},
  tiles: [
    {
      labelKey: 'time.bank',
      icon: 'piggy-bank-outline',
      accent: 'hours',
      destination: getTabDestination(TAB_ROUTES.hours, {section: 'bank'}),
      section: 'modules',
    },
  ],
  recordPresenters: {timeEntry: timeEntryPresenter},
  backgroundTasks: [LongShiftReminder],
  notificationRoutes: {
    [LONG_SHIFT_NOTIFICATION_ID]: () => getTabDestination(TAB_ROUTES.home),
  },
};
