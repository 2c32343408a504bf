import {toInstant} from '../calendar';
import {getCheckPeriods, listChecks} from './checks';

const MACHINE = {
  dailyTemplateId: 'daily',
  weeklyTemplateId: 'weekly',
  monthlyTemplateId: 'monthly',
};

test.each([
  ['machineDaily', '2026-05-05 00:10', '2026-05-05', 'done'],
  ['machineDaily', '2026-05-04 23:50', '2026-05-05', 'due'],
  ['machineDaily', '2026-05-04 07:00', '2026-05-06', 'overdue'],
  // A public holiday and a weekend lie between.
  ['machineDaily', '2026-04-30 07:00', '2026-05-04', 'due'],
  ['machineWeekly', '2026-12-28 07:00', '2027-01-03', 'done'],
  ['machineWeekly', '2027-01-03 07:00', '2027-01-04', 'due'],
  ['machineWeekly', '2026-12-27 07:00', '2027-01-04', 'overdue'],
  ['machineMonthly', '2027-01-01 00:10', '2027-01-31', 'done'],
  ['machineMonthly', '2026-12-01 07:00', '2027-01-31', 'due'],
  ['machineMonthly', '2026-11-30 07:00', '2027-01-01', 'overdue'],
])(
  'a %s check from %s has on %s the status %s',
  (kind, lastDone, today, expected) => {
    const lastCheck = {kind, submittedAt: toInstant(...lastDone.split(' '))};

    const checks = listChecks(MACHINE, [lastCheck], getCheckPeriods(today));

    expect(checks.find(check => check.kind === kind).status).toBe(expected);
  },
);

test('a check that was never done counts from when the machine was added', () => {
  const machine = {...MACHINE, createdAt: toInstant('2026-05-04', '12:00')};

  const checks = listChecks(machine, [], getCheckPeriods('2026-05-12'));

  expect(checks.map(check => check.status)).toEqual(['overdue', 'due', 'due']);
});

test('a kind without a template is never due', () => {
  const checks = listChecks(
    {weeklyTemplateId: 'weekly'},
    [],
    getCheckPeriods('2026-05-12'),
  );

  expect(checks).toMatchObject([{kind: 'machineWeekly'}]);
});
