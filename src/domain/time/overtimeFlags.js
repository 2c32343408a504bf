import {sumBy} from '@utils/collections';
import {addDays} from '../calendar';

const NEAR_LIMIT_FRACTION = 0.8;

function sumStatutoryMinutes(days, lastDate, dayCount) {
  const firstDate = addDays(lastDate, 1 - dayCount);
  return sumBy(
    days.filter(({date}) => date >= firstDate && date <= lastDate),
    day => day.statutoryMin,
  );
}

/**
 * Returns at most one flag for each overtime limit: the highest total of the windows that end on `dates`.
 *
 * @param {import('./statutoryOvertime').StatutoryDay[]} days
 * @param {string[]} dates
 * @param {import('./limits').Limits} limits
 * @returns {import('./limits').Flag[]}
 */
export function listOvertimeFlags(days, dates, limits) {
  return limits.overtime.flatMap(({dayCount, limitMin}) => {
    const totals = dates.map(date => sumStatutoryMinutes(days, date, dayCount));
    const actualMin = Math.max(0, ...totals);
    if (actualMin < limitMin * NEAR_LIMIT_FRACTION) {
      return [];
    }
    return {
      kind: actualMin > limitMin ? 'overtimeExceeded' : 'overtimeNear',
      date: dates[totals.indexOf(actualMin)],
      dayCount,
      limitMin,
      actualMin,
    };
  });
}
