// Each function takes `WorkPeriod`s in order of start, and returns `Flag`s in date order.
import {listDistinct, sumBy} from '@utils/collections';
import {DAY_MIN, listPeriodsWithinDay, listShifts} from './shifts';
import {sumWorkedMinutes} from './workPeriods';

const MAX_WORK_WITHOUT_BREAK_MIN = 5.5 * 60;
const LONG_DAY_MIN = 8 * 60;
const LONG_DAY_BREAK_MIN = 30;

/** Flags the work that passes the limit for any 24 hours. */
export function listDailyWorkFlags(periods, {dailyWorkMin: limitMin}) {
  const dates = periods.flatMap(({startMin}, index) => {
    const getMinutesWithinDay = period =>
      Math.min(period.workedMin, startMin + DAY_MIN - period.startMin);
    const dayPeriods = listPeriodsWithinDay(periods, index);
    const passesLimit = (_period, offset) =>
      sumBy(dayPeriods.slice(0, offset + 1), getMinutesWithinDay) > limitMin;
    return dayPeriods.find(passesLimit)?.date ?? [];
  });
  return listDistinct(dates).map(date => ({kind: 'dailyWork', date, limitMin}));
}

/** Flags each shift that starts too soon after the one before it. */
export function listDailyRestFlags(periods, {dailyRestMin: limitMin}) {
  const shifts = listShifts(periods, limitMin);
  return shifts
    .slice(1)
    .map(([{date, startMin}], previousIndex) => ({
      kind: 'dailyRest',
      date,
      limitMin,
      actualMin: Math.max(startMin - shifts[previousIndex].at(-1).endMin, 0),
    }))
    .filter(flag => flag.actualMin < limitMin);
}

/** Flags work on the seventh or a later day since the last weekly rest. */
export function listWeeklyRestFlags(periods, {weeklyRestMin: limitMin}) {
  const dates = new Set();
  let restEndMin;
  let previousEndMin = -Infinity;
  for (const {date, startMin, endMin} of periods) {
    if (startMin - previousEndMin >= limitMin) {
      restEndMin = startMin;
    }
    if (endMin - restEndMin > 6 * DAY_MIN) {
      dates.add(date);
    }
    previousEndMin = endMin;
  }
  return [...dates].map(date => ({kind: 'weeklyRest', date, limitMin}));
}

/** Flags each shift with too little break. The time between its entries counts as a break. */
export function listBreakFlags(periods, {dailyRestMin}) {
  return listShifts(periods, dailyRestMin).flatMap(shift => {
    const [{date, startMin}] = shift;
    const workedMin = sumWorkedMinutes(shift);
    const breakMin = shift.at(-1).endMin - startMin - workedMin;
    if (workedMin > MAX_WORK_WITHOUT_BREAK_MIN && breakMin <= 0) {
      return {kind: 'noBreak', date, limitMin: MAX_WORK_WITHOUT_BREAK_MIN};
    }
    if (workedMin >= LONG_DAY_MIN && breakMin < LONG_DAY_BREAK_MIN) {
      return {kind: 'shortBreak', date, limitMin: LONG_DAY_BREAK_MIN};
    }
    return [];
  });
}
