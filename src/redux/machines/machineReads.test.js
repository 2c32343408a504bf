import {
  createTestPhone,
  START_TIME,
  TEST_USER,
} from '@dev/testing/createTestPhone';
import {createMaintenance} from '@domain/machines/maintenance';
import {saveRecord} from '../records';
import {
  listMachinesWithDueChecks,
  readHoursMeter,
  readMachineStatuses,
} from './machineReads';

const TODAY = '2026-05-04';
const CRITICAL_FAILURE = {answers: [{value: 'notOk', isCritical: true}]};
const MACHINE = {
  id: 'machine-1',
  name: 'Volvo EC220',
  type: 'excavator',
  serial: 'VH 48213',
  status: 'active',
  responsibleUserId: TEST_USER.id,
  dailyTemplateId: 'template-1',
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await saveMachine();
});

function saveMachine(fields) {
  return phone.dispatch(saveRecord('machine', {...MACHINE, ...fields}));
}

function saveRun(id, fields) {
  const run = {
    id,
    machineId: MACHINE.id,
    kind: 'machineDaily',
    status: 'submitted',
    submittedAt: START_TIME,
  };
  return phone.dispatch(saveRecord('checklistRun', {...run, ...fields}));
}

function saveRelease(...releasedRunIds) {
  const release = createMaintenance({
    user: TEST_USER,
    now: START_TIME,
    machineId: MACHINE.id,
    kind: 'release',
    releasedRunIds,
  });
  return phone.dispatch(saveRecord('maintenance', release));
}

async function readStatus(id = MACHINE.id) {
  return (await readMachineStatuses(phone.workspace.reader, TODAY))[id];
}

test.each([
  ['outOfService', CRITICAL_FAILURE],
  ['done', {answers: [{value: 'notOk', isCritical: false}]}],
  ['due', {...CRITICAL_FAILURE, status: 'draft'}],
  ['due', {...CRITICAL_FAILURE, machineId: 'machine-2'}],
  ['due', {kind: 'machineWeekly'}],
])(
  'the status is %s after an unsynced run with %j',
  async (expected, fields) => {
    await saveRun('run-1', fields);

    expect(await readStatus()).toBe(expected);
  },
);

test('a later check that passes does not release the machine', async () => {
  await saveRun('run-1', CRITICAL_FAILURE);

  await saveRun('run-2', {submittedAt: '2026-05-04T09:00:00Z'});

  expect(await readStatus()).toBe('outOfService');
});

test('a release clears the failure that it names', async () => {
  await saveRun('run-1', CRITICAL_FAILURE);

  await saveRelease('run-1');

  expect(await readStatus()).toBe('done');
});

test('a release does not clear an earlier failure that arrives after it', async () => {
  await saveRun('run-1', CRITICAL_FAILURE);
  await saveRelease('run-1');

  await saveRun('run-2', {
    ...CRITICAL_FAILURE,
    submittedAt: '2026-05-03T05:00:00Z',
  });

  expect(await readStatus()).toBe('outOfService');
});

test('a release that the server refuses clears nothing', async () => {
  await saveRun('run-1', CRITICAL_FAILURE);
  await phone.syncRecords();
  await saveRelease('run-1');
  jest
    .spyOn(phone.server, 'applyItem')
    .mockReturnValue({status: 403, error: {code: 'forbidden'}});

  await phone.syncRecords();

  expect(await readStatus()).toBe('outOfService');
});

test.each([
  ['uninspected', '2026-05-03'],
  ['due', TODAY],
])(
  'the status is %s with a required inspection that expires on %s',
  async (expected, expiresOn) => {
    await saveMachine({requiresInspection: true});
    const inspection = {
      id: 'certificate-1',
      machineId: MACHINE.id,
      isInspection: true,
      issuedOn: '2025-05-01',
      expiresOn,
    };

    await phone.dispatch(saveRecord('certificate', inspection));

    expect(await readStatus()).toBe(expected);
  },
);

test('checks are due only on the active machines of the user', async () => {
  await saveMachine({id: 'machine-2', responsibleUserId: 'user-2'});
  await saveMachine({id: 'machine-3', status: 'archived'});

  const machines = await listMachinesWithDueChecks(phone.workspace.reader, {
    userId: TEST_USER.id,
    today: TODAY,
  });

  expect(machines).toMatchObject([
    {id: MACHINE.id, dueCheck: {templateId: 'template-1'}},
  ]);
});

test('a check without a reading leaves the hours meter as it was', async () => {
  await saveRun('run-1', {hoursMeter: 4218});
  await saveRun('run-2', {submittedAt: '2026-05-04T09:00:00Z'});

  expect(await readHoursMeter(phone.workspace.reader, MACHINE)).toBe(4218);
});

test.each(['ec 220', 'vh48213', 'VH 48213', 'Gravemaskin', 'koparka'])(
  'the search %j finds the machine',
  async search => {
    expect(
      await phone.workspace.reader.listRecords({entity: 'machine', search}),
    ).toHaveLength(1);
  },
);

test('the check history of one machine does not scan the checks of the others', async () => {
  const {database, reader} = phone.workspace;
  const queryRows = jest.spyOn(database, 'queryRows');
  await reader.readPage({
    entity: 'checklistRun',
    parentId: MACHINE.id,
    status: 'submitted',
    isDescending: true,
  });
  const [sql, parameters] = queryRows.mock.lastCall;

  const plan = await database.queryRows(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );

  expect(plan).toMatchObject([
    {detail: expect.stringContaining('parent_id=? AND status=?')},
  ]);
});
