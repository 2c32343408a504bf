import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createEntry,
  createTimePhone,
  MONDAY,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {getMonth} from '@domain/calendar';
import {readTimesheet} from '@redux/time/timesheetReads';
import {createFormatters} from '@translations/formatters';
import {createI18n} from '@translations/i18n';
import {buildTimesheetReport} from './timesheetReport';

let report;

beforeAll(async () => {
  const phone = await createTimePhone();
  await receiveRecords(phone, {
    timeEntry: [
      createEntry('2026-04-30', '07:00-15:00'),
      createEntry(MONDAY, '07:00-21:00', {breakMin: 45, status: 'submitted'}),
      createEntry('2026-05-05', '07:00-14:30', {
        kind: 'vacation',
        projectId: undefined,
      }),
    ],
  });
  const {workspace} = phone;
  const i18n = createI18n('en');
  report = await buildTimesheetReport(
    {
      reader: workspace.reader,
      t: i18n.t,
      format: createFormatters(i18n, MONDAY),
    },
    await readTimesheet(workspace, {userId: TEST_USER.id, ...getMonth(MONDAY)}),
  );
});

function findBlock(type) {
  return report.blocks.find(block => block.type === type);
}

test("the table has the start, end and break of each of the month's entries, and totals", () => {
  const rows = findBlock('table').rows.map(({cells}) =>
    cells.map(cell => cell.text).join('|'),
  );

  expect(rows).toEqual([
    'Mon\u00a04|100 Culvert|07:00|21:00|0:45|13:15|5:45||Submitted',
    'Tue\u00a05|Holiday|07:00|14:30||||7:30|Draft',
    'Total||||0:45|13:15|5:45|7:30|',
  ]);
});

test('flags name their dates', () => {
  expect(findBlock('notice').text).toBe('4 May: over 13 h of work in 24 h.');
});
