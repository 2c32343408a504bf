import {addMinutes} from '../calendar';
import {createDeviation} from './deviation';
import {buildOverview, getOverviewPeriod} from './overview';

const TODAY = '2026-05-04';
const APRIL_INSTANT = '2026-04-10T08:00:00Z';

function buildDeviation(fields) {
  return createDeviation({user: {id: 'user-1'}, now: APRIL_INSTANT, ...fields});
}

function buildClosedDeviation(dayCount, fields) {
  const closedAt = addMinutes(APRIL_INSTANT, dayCount * 24 * 60);
  return buildDeviation({status: 'closed', closedAt, ...fields});
}

function getOverview({reported = [], unresolved = []}) {
  const period = getOverviewPeriod(TODAY);
  return buildOverview({reported, unresolved, period, today: TODAY});
}

test('the period is six whole months', () => {
  expect(getOverviewPeriod('2027-01-31')).toEqual({
    firstDate: '2026-08-01',
    lastDate: '2027-01-31',
  });
});

test('a deviation counts by type in its month in Oslo', () => {
  const {months} = getOverview({
    reported: [
      buildDeviation(),
      buildDeviation({type: 'incident', occurredAt: '2026-04-30T22:30:00Z'}),
    ],
  });

  expect(months.map(month => month.totalCount)).toEqual([0, 0, 0, 0, 1, 1]);
  expect(months[5].countsByType).toEqual({hazard: 0, nearMiss: 0, incident: 1});
});

test.each([
  [[], null],
  [[0.25], 0.3],
  [[10, 1, 200], 10],
  [[1, 2], 1.5],
])('closing after %j days gives daysToClose %s', (dayCounts, expected) => {
  const closed = dayCounts.map(dayCount => buildClosedDeviation(dayCount));

  const overview = getOverview({reported: [buildDeviation(), ...closed]});

  expect(overview.daysToClose).toBe(expected);
});

test('overdue deviations are listed with the longest overdue first', () => {
  const unresolved = ['2026-05-03', '2025-02-01', TODAY].map(dueOn =>
    buildDeviation({dueOn}),
  );

  expect(getOverview({unresolved}).overdue).toEqual([
    unresolved[1],
    unresolved[0],
  ]);
});

test('a project with an overdue deviation from before the period comes first', () => {
  const {projects} = getOverview({
    reported: [buildClosedDeviation(2, {projectId: 'school'})],
    unresolved: [buildDeviation({projectId: 'quay', dueOn: '2025-02-01'})],
  });

  expect(projects).toMatchObject([
    {projectId: 'quay', reportedCount: 0, overdueCount: 1, daysToClose: null},
    {projectId: 'school', reportedCount: 1, overdueCount: 0, daysToClose: 2},
  ]);
});
