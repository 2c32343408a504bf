import {createTestPhone} from '@dev/testing/createTestPhone';
import {addMinutes, getMonth, toInstant} from '@domain/calendar';
import {readProjectHours} from './projectHours';

async function readMayHours(entries) {
  const phone = await createTestPhone();
  entries.forEach(
    ({start = toInstant('2026-05-04', '07:00'), ...fields}, index) =>
      phone.server.storeRecord('timeEntry', {
        id: `entry-${index}`,
        userId: 'kari',
        projectId: 'school',
        kind: 'work',
        status: 'draft',
        start,
        end: addMinutes(start, 90),
        breakMin: 30,
        ...fields,
      }),
  );
  await phone.syncRecords();
  return readProjectHours(phone.workspace, {
    projectId: 'school',
    ...getMonth('2026-05-01'),
  });
}

test('hours are totalled per employee and per job, largest first', async () => {
  expect(
    await readMayHours([
      {},
      {userId: 'jan', jobId: 'drainage'},
      {userId: 'jan', jobId: 'drainage', status: 'approved'},
    ]),
  ).toEqual({
    workedMin: 180,
    approvedMin: 60,
    userTotals: [
      {id: 'jan', workedMin: 120},
      {id: 'kari', workedMin: 60},
    ],
    jobTotals: [
      {id: 'drainage', workedMin: 120},
      {id: '', workedMin: 60},
    ],
  });
});

test.each([
  ['a running entry', {end: undefined, status: 'running'}, 0],
  ['an absence', {kind: 'sickLeave'}, 0],
  ['another project', {projectId: 'culvert'}, 0],
  [
    'the last evening of the month',
    {start: toInstant('2026-05-31', '23:30')},
    60,
  ],
  [
    'the first night of the next month',
    {start: toInstant('2026-06-01', '00:30')},
    0,
  ],
])('%s, %j, counts as %i minutes', async (_name, fields, expectedMinutes) => {
  expect((await readMayHours([fields])).workedMin).toBe(expectedMinutes);
});
