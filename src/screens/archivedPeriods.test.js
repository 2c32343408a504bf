import {screen} from '@testing-library/react-native';
import {COLLEAGUE, createHistory} from '@dev/testing/history';
import {createLoggedPhone, openScreen, renderApp} from '@dev/testing/renderApp';
import {createEntry} from '@dev/testing/timeEntries';
import {createI18n} from '@translations/i18n';
import {APPROVAL_ROUTES} from './approval/routes';
import {MACHINE_ROUTES} from './machines/routes';
import {TIME_ROUTES} from './time/routes';
import {TRIP_ROUTES} from './trips/routes';

const {t} = createI18n('en');
const ARCHIVED_DATE = '2025-01-15';
const userId = COLLEAGUE.id;

beforeEach(async () => {
  const {
    machine: [machine],
    trip: [trip],
  } = createHistory();
  const phone = await createLoggedPhone('supervisor', {
    user: [COLLEAGUE],
    machine: [{...machine, createdAt: `${ARCHIVED_DATE}T06:00:00Z`}],
    timeEntry: [createEntry('2026-01-14', '07:00-18:00', {userId})],
    trip: [{...trip, userId, date: ARCHIVED_DATE, status: 'submitted'}],
  });
  phone.device.setState({isOnline: false});
  await renderApp(phone);
});

test.each([
  APPROVAL_ROUTES.employees,
  APPROVAL_ROUTES.employeeHours,
  TIME_ROUTES.timesheet,
])('offline, %s shows an archived period as an error', async route => {
  await openScreen([route, {userId, date: ARCHIVED_DATE}]);

  expect(screen.getByText(t('common.loadFailed'))).toBeOnTheScreen();
});

test('offline, an archived month of trips has no total and no travel claim', async () => {
  await openScreen([
    TRIP_ROUTES.list,
    {section: 'everyone', date: ARCHIVED_DATE},
  ]);

  expect(screen.getByText(t('trips.archiveUnavailable'))).toBeOnTheScreen();
  expect(screen.queryByText(t('trips.shareClaim'))).toBeNull();
});

test('offline, a week with overtime says that its 52-week history is incomplete', async () => {
  await openScreen([
    APPROVAL_ROUTES.employeeHours,
    {userId, date: '2026-01-14'},
  ]);

  expect(screen.getByText(t('limits.historyMissing'))).toBeOnTheScreen();
});

test("an old machine's history says that its first checks may be missing", async () => {
  await openScreen([MACHINE_ROUTES.history, {machineId: 'machine-1'}]);

  expect(
    screen.getByText(/before 7 April 2025 may be missing/),
  ).toBeOnTheScreen();
});
