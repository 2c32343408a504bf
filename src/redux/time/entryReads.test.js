import {
  createDailyEntries,
  createEntry,
  createTimePhone,
  MONDAY,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {listOpenWeeks, listRecentProjects} from './entryReads';

async function createWorkspace(entries) {
  const phone = await createTimePhone();
  await receiveRecords(phone, {timeEntry: entries});
  return phone.workspace;
}

test('a long holiday booked ahead does not hide the last project', async () => {
  const workspace = await createWorkspace([
    createEntry('2026-04-30', '07:00-15:00'),
    ...createDailyEntries('2026-07-01', 30, '07:00-14:30', {
      kind: 'vacation',
      projectId: undefined,
    }),
  ]);

  expect(await listRecentProjects(workspace)).toMatchObject([
    {project: {id: 'project-1'}},
  ]);
});

test('the open weeks are the rejected ones, then past ones with drafts', async () => {
  const workspace = await createWorkspace([
    ...createDailyEntries('2026-04-13', 2, '07:00-15:00', {
      rejectReason: 'No break',
    }),
    createEntry('2026-04-20', '07:00-15:00', {status: 'submitted'}),
    createEntry('2026-04-27', '07:00-15:00'),
    createEntry(MONDAY, '00:00-06:00'),
  ]);

  expect(await listOpenWeeks(workspace, {today: MONDAY})).toMatchObject([
    {week: {number: 16}, reasons: ['No break']},
    {week: {number: 18}, reasons: []},
  ]);
});
