import {addDays} from '../calendar';
import {LIMITS} from './limits';
import {listOvertimeFlags} from './overtimeFlags';

const DATE = '2026-05-04';

/** Puts one minute on `DATE`, and the rest of `totalMin` on the date `ageDays` earlier. */
function findFlag({name, dayCount}, totalMin, ageDays = dayCount - 1) {
  const days = [
    {date: addDays(DATE, -ageDays), statutoryMin: totalMin - 1},
    {date: DATE, statutoryMin: 1},
  ];
  return listOvertimeFlags(days, [DATE], LIMITS[name]).find(
    flag => flag.dayCount === dayCount,
  );
}

describe.each([
  {name: 'statutory', dayCount: 7, hours: 10},
  {name: 'statutory', dayCount: 28, hours: 25},
  {name: 'statutory', dayCount: 364, hours: 200},
  {name: 'unionAgreement', dayCount: 7, hours: 20},
  {name: 'unionAgreement', dayCount: 28, hours: 50},
  {name: 'unionAgreement', dayCount: 364, hours: 300},
])('$name limit of $hours hours in $dayCount days', limit => {
  const limitMin = limit.hours * 60;

  test('is not flagged under 80 %', () => {
    expect(findFlag(limit, limitMin * 0.8 - 1)).toBeUndefined();
  });

  test.each([0.8, 1])('is near at a fraction of %d', fraction => {
    expect(findFlag(limit, limitMin * fraction).kind).toBe('overtimeNear');
  });

  test('is exceeded by one more minute', () => {
    expect(findFlag(limit, limitMin + 1)).toMatchObject({
      kind: 'overtimeExceeded',
      actualMin: limitMin + 1,
    });
  });

  test('leaves out the day before the window', () => {
    expect(findFlag(limit, limitMin + 1, limit.dayCount)).toBeUndefined();
  });
});
