import {fireEvent, screen} from '@testing-library/react-native';
import {
  COLLEAGUE,
  createHistory,
  HISTORY_RECORD_COUNT,
} from '@dev/testing/history';
import {
  createLoggedPhone,
  openScreen,
  renderApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {listFromFeatures} from '@navigation/features';
import {getTabDestination} from '@navigation/routes';
import {APPROVAL_ROUTES} from './approval/routes';
import {DEVIATION_ROUTES} from './deviations/routes';
import {INSPECTION_ROUTES} from './inspection/routes';
import {MACHINE_ROUTES} from './machines/routes';
import {PROJECT_ROUTES} from './projects/routes';
import {SITE_ROUTES} from './sites/routes';
import {TRIP_ROUTES} from './trips/routes';

// A page has 30 rows, and a filter with three values reads up to a page of each.
const MAX_VISITED_ROW_COUNT = 100;

const TABS = listFromFeatures('tab').map(({route}) => [
  route,
  getTabDestination(route),
]);
const STACK_SCREENS = [
  ...listFromFeatures('tiles')
    .map(tile => tile.destination)
    .filter(([, params]) => !params?.screen),
  [APPROVAL_ROUTES.employees],
  [APPROVAL_ROUTES.employeeHours, {userId: COLLEAGUE.id}],
  [DEVIATION_ROUTES.overview, {projectId: 'project-1'}],
  [INSPECTION_ROUTES.report, {projectId: 'project-1'}],
  [MACHINE_ROUTES.card, {machineId: 'machine-1'}],
  [MACHINE_ROUTES.history, {machineId: 'machine-1'}],
  [PROJECT_ROUTES.detail, {projectId: 'project-1'}],
  [SITE_ROUTES.detail, {siteId: 'site-1'}],
  [SITE_ROUTES.briefing, {checkInId: 'copy-0'}],
  [TRIP_ROUTES.approval],
].map(destination => [destination[0], destination]);

/** Reports whether a read adds up amounts, such as a time bank, without reading a row of the table. */
function isIndexedTotal({sql, plan}) {
  return (
    sql.includes('total(amount)') &&
    /COVERING INDEX records_by_(user|parent)_id/.test(plan)
  );
}

/** Jest renders for iOS, where a tab is a button that can be selected. */
function listTabs() {
  return screen
    .queryAllByRole('button')
    .filter(({props}) => props.accessibilityState?.selected !== undefined);
}

/** Selects each section of the screen, and each filter of each section. */
async function visitSections(bottomTabs) {
  const visitFilters = async () => {
    for (const filter of screen.queryAllByRole('radio')) {
      await runAndSettle(() => fireEvent.press(filter));
    }
  };
  await visitFilters();
  for (const tab of listTabs()) {
    if (!bottomTabs.includes(tab)) {
      await runAndSettle(() => fireEvent.press(tab));
      await visitFilters();
    }
  }
}

let phone;

beforeAll(async () => {
  phone = await createLoggedPhone('admin', createHistory());
  phone.device.setState({isOnline: false});
});

test.each([...new Map([...TABS, ...STACK_SCREENS])])(
  'each query of Home and %s reads one indexed page of a long history',
  async (_route, destination) => {
    phone.reads.length = 0;
    await renderApp(phone);
    const bottomTabs = listTabs();
    expect(bottomTabs).toHaveLength(5);

    await openScreen(destination);
    await visitSections(bottomTabs);

    expect(
      phone.reads.filter(read => /^SCAN records$/m.test(read.plan)),
    ).toEqual([]);
    expect(
      phone.reads.filter(
        read =>
          read.visitedRowCount > MAX_VISITED_ROW_COUNT && !isIndexedTotal(read),
      ),
    ).toEqual([]);
  },
);

test('the log counts the rows that a query examines and discards', async () => {
  await phone.workspace.reader.listRecords({
    entity: 'deviation',
    search: 'xyz',
  });

  expect(phone.reads.at(-1)).toMatchObject({
    visitedRowCount: HISTORY_RECORD_COUNT,
    recordCount: 0,
  });
});
