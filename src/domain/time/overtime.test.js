import {TEST_USER} from '@dev/testing/createTestPhone';
import {createEntry, MONDAY} from '@dev/testing/timeEntries';
import cases from '../../../server/testdata/overtime-cases.json';
import {assignOvertime, calculateOvertime} from './overtime';

function listOvertime(entries, user = TEST_USER) {
  return calculateOvertime(entries, user).map(entry => entry.overtimeMin);
}

test.each(cases)('overtime of $name', ({entries, contractMin, expected}) => {
  expect(assignOvertime(entries, contractMin)).toEqual(expected);
});

test('a night shift earns its overtime on the start date', () => {
  const entries = [
    createEntry(MONDAY, '23:00-07:00'),
    createEntry('2026-05-05', '12:00-19:00'),
  ];

  expect(listOvertime(entries)).toEqual([30, 0]);
});

test('the later entry carries the overtime, in whatever order they are given', () => {
  const entries = [
    createEntry(MONDAY, '13:00-18:00'),
    createEntry(MONDAY, '07:00-12:00'),
  ];

  expect(listOvertime(entries)).toEqual([0, 150]);
});

test('a break is not work', () => {
  expect(
    listOvertime([createEntry(MONDAY, '07:00-15:00', {breakMin: 30})]),
  ).toEqual([0]);
});

test.each(['timeOff', 'vacation', 'sickLeave'])(
  '%s earns no overtime',
  kind => {
    const entries = [
      createEntry(MONDAY, '07:00-16:00', {kind}),
      createEntry(MONDAY, '16:00-18:00'),
    ];

    expect(listOvertime(entries)).toEqual([0, 0]);
  },
);

test('a contract that drops to 6 hours in June leaves May unchanged', () => {
  const user = {
    contractHoursPerDay: 6,
    previousContracts: [{endsBefore: '2026-06-01', hoursPerDay: 7.5}],
  };
  const entries = ['2026-05-31', '2026-06-01'].map(date =>
    createEntry(date, '07:00-15:00'),
  );

  expect(listOvertime(entries, user)).toEqual([30, 120]);
});
