import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createEntry,
  createTimePhone,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {getIsoWeek} from '@domain/calendar';
import {approveRecords, rejectRecords, submitRecords} from '../review';
import {
  listMissingUserIds,
  listSubmissions,
  readWeekStatus,
} from './approvalReads';
import {planBulkApproval} from './bulkApproval';

const WEEK = getIsoWeek('2026-04-27');
const USERS = [
  {...TEST_USER, id: 'ase', name: 'Åse'},
  {...TEST_USER, id: 'jan', name: 'Jan'},
  {...TEST_USER, id: 'per', name: 'Per', active: false},
];

function createSubmitted(
  userId,
  {date = WEEK.firstDate, times = '07:00-12:00', ...fields} = {},
) {
  return createEntry(date, times, {userId, status: 'submitted', ...fields});
}

async function createReviewerPhone(entries, role = 'supervisor') {
  const phone = await createTimePhone(role);
  await receiveRecords(phone, {user: USERS, timeEntry: entries});
  return phone;
}

async function listSubmissionLabels({workspace}, limit = 10) {
  const submissions = await listSubmissions(workspace, {limit});
  return submissions.map(({week, user}) => `${week.number} ${user.name}`);
}

test('submissions are listed by week, then in Norwegian name order', async () => {
  const phone = await createReviewerPhone([
    createSubmitted('ase'),
    createSubmitted('jan'),
    createSubmitted('jan', {date: WEEK.lastDate}),
    createSubmitted('ase', {date: '2026-04-20'}),
    createSubmitted('per', {status: 'approved'}),
  ]);

  expect(await listSubmissionLabels(phone)).toEqual([
    '17 Åse',
    '18 Jan',
    '18 Åse',
  ]);
});

test('a page counts everyone who waits in the week', async () => {
  const {workspace} = await createReviewerPhone(
    USERS.map(({id}) => createSubmitted(id)),
  );

  expect(await listSubmissions(workspace, {limit: 1})).toMatchObject([
    {waitingCount: 3},
  ]);
});

test.each([
  ['supervisor', ['18 Jan']],
  ['admin', ['17 Kari Nordmann', '18 Jan']],
])('with their own week submitted, a %s sees %j', async (role, expected) => {
  const entries = [
    createSubmitted(TEST_USER.id, {date: '2026-04-20'}),
    createSubmitted('jan'),
  ];

  expect(
    await listSubmissionLabels(await createReviewerPhone(entries, role)),
  ).toEqual(expected);
});

test.each([
  ['an approval', entries => approveRecords('timeEntry', entries)],
  ['a rejection', entries => rejectRecords('timeEntry', entries, 'No break')],
])(
  '%s removes the week from the list before it syncs',
  async (_name, review) => {
    const phone = await createReviewerPhone([createSubmitted('jan')]);

    await phone.dispatch(review(await phone.listRecords('timeEntry')));

    expect(await listSubmissionLabels(phone)).toEqual([]);
  },
);

test('submitting again clears the reason of a rejection', async () => {
  const phone = await createReviewerPhone([
    createSubmitted(TEST_USER.id, {status: 'draft', rejectReason: 'No break'}),
  ]);

  await phone.dispatch(
    submitRecords('timeEntry', await phone.listRecords('timeEntry')),
  );

  expect(phone.listOutboxItems()[0].payload).not.toHaveProperty('rejectReason');
});

test('bulk approval leaves out a user with a flag', async () => {
  const phone = await createReviewerPhone([
    createSubmitted('ase'),
    createSubmitted('jan', {times: '07:00-22:00', breakMin: 30}),
    createSubmitted('jan', {date: WEEK.lastDate}),
  ]);

  expect(await phone.dispatch(planBulkApproval(WEEK))).toMatchObject({
    entries: [{userId: 'ase'}],
    unflaggedCount: 1,
    flaggedCount: 1,
  });
});

test('bulk approval leaves out drafts and other weeks', async () => {
  const phone = await createReviewerPhone([
    createSubmitted('ase'),
    createSubmitted('ase', {date: WEEK.lastDate, status: 'draft'}),
    createSubmitted('ase', {date: '2026-04-24'}),
  ]);

  const {entries} = await phone.dispatch(planBulkApproval(WEEK));

  expect(entries).toMatchObject([{date: WEEK.firstDate}]);
});

describe.each([
  ['jan', [], 'empty', true],
  ['jan', [{status: 'approved'}, {status: 'draft'}], 'draft', true],
  ['jan', [{status: 'draft', rejectReason: 'No break'}], 'rejected', true],
  ['jan', [{status: 'approved'}, {status: 'submitted'}], 'submitted', false],
  ['per', [], 'empty', false],
  ['per', [{status: 'draft'}], 'draft', true],
])('the week of %s with %j', (userId, entryFields, status, isMissing) => {
  let workspace;

  beforeAll(async () => {
    const entries = entryFields.map((fields, index) =>
      createSubmitted(userId, {date: `2026-04-${27 + index}`, ...fields}),
    );
    workspace = (await createReviewerPhone(entries)).workspace;
  });

  test(`has the status ${status}`, async () => {
    expect(await readWeekStatus(workspace, {userId, week: WEEK})).toBe(status);
  });

  test(`is missing: ${isMissing}`, async () => {
    const missingIds = await listMissingUserIds(workspace, WEEK);

    expect(missingIds.includes(userId)).toBe(isMissing);
  });
});
