import {createFormatters} from './formatters';
import {createI18n} from './i18n';

const {formatPeriod, formatRelativeDate} = createFormatters(
  createI18n('en'),
  '2027-01-08',
);

test.each([
  ['2027-01-07', 'yesterday'],
  ['2027-01-04', '4 January'],
  ['2026-12-28', '28 Dec 2026'],
])('formatRelativeDate formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(date)).toBe(expected);
});

test.each([
  ['2027-01-04', '2027-01-10', '4–10 January'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2026-11-30', '2026-12-06', '30 Nov – 6 Dec 2026'],
])('formatPeriod formats %s to %s as %s', (firstDate, lastDate, expected) => {
  expect(formatPeriod({firstDate, lastDate})).toBe(expected);
});
