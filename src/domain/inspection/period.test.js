import {changePeriod, getRecentPeriod} from './period';

const TODAY = '2026-05-04';
const MARCH = {firstDate: '2026-03-01', lastDate: '2026-03-31'};

test('the default period is the month that ends today', () => {
  expect(getRecentPeriod(TODAY)).toEqual({
    firstDate: '2026-04-05',
    lastDate: TODAY,
  });
});

test.each([
  ['firstDate', '2026-02-10', '2026-02-10', '2026-03-31'],
  ['firstDate', '2026-04-10', '2026-04-10', '2026-04-10'],
  ['firstDate', '2024-01-01', '2024-01-01', '2024-12-31'],
  ['lastDate', '2026-02-10', '2026-02-10', '2026-02-10'],
  ['lastDate', '2027-01-01', '2026-03-01', TODAY],
])(
  'setting %s of March to %s gives %s to %s',
  (field, date, firstDate, lastDate) => {
    expect(changePeriod(MARCH, {field, date, today: TODAY})).toEqual({
      firstDate,
      lastDate,
    });
  },
);
