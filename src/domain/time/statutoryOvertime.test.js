import fc from 'fast-check';
import {sumBy} from '@utils/collections';
import cases from '../../../server/testdata/statutory-overtime-cases.json';
import {addDays} from '../calendar';
import {calculateStatutoryOvertime} from './statutoryOvertime';

test.each(cases)('statutory overtime of $name', ({days, expected}) => {
  expect(calculateStatutoryOvertime(days).map(day => day.statutoryMin)).toEqual(
    expected,
  );
});

test("a week's statutory overtime is the larger of its daily and its weekly excess", () => {
  const weekMinutes = fc.array(fc.nat(1440), {maxLength: 7});
  fc.assert(
    fc.property(weekMinutes, minutes => {
      const days = calculateStatutoryOvertime(
        minutes.map((workedMin, index) => ({
          date: addDays('2026-05-04', index),
          workedMin,
        })),
      );

      expect(sumBy(days, day => day.statutoryMin)).toBe(
        Math.max(
          sumBy(days, day => Math.max(day.workedMin - 540, 0)),
          sumBy(days, day => day.workedMin) - 2400,
        ),
      );
    }),
    {seed: 1},
  );
});
