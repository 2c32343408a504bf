import {addDays, getIsoWeek, isInPeriod} from '../calendar';
import {listOvertimeFlags} from './overtimeFlags';
import {
  listBreakFlags,
  listDailyRestFlags,
  listDailyWorkFlags,
  listWeeklyRestFlags,
} from './restFlags';
import {listStatutoryDays, listWorkPeriods} from './workPeriods';

/** Returns the first date whose work affects the rest flags or the statutory overtime of `date`. */
export function getRestHistoryDate(date) {
  return addDays(date, -9);
}

/** Returns the first date whose work affects the overtime flags of `date`. */
export function getOvertimeHistoryDate(date) {
  return getIsoWeek(addDays(date, -363)).firstDate;
}

export function listRestFlags(periods, limits) {
  return [
    ...listDailyWorkFlags(periods, limits),
    ...listDailyRestFlags(periods, limits),
    ...listWeeklyRestFlags(periods, limits),
  ];
}

/**
 * Returns the flags that one user's finished work in `period` causes.
 *
 * @param {import('./entries').TimeEntry[]} entries In order of start, with the history before `period`.
 * @param {{firstDate: string, lastDate: string}} period
 * @param {import('./limits').Limits} limits
 * @returns {import('./limits').Flag[]}
 */
export function listFlags(entries, period, limits) {
  const periods = listWorkPeriods(entries);
  const days = listStatutoryDays(periods);
  const overtimeDates = days
    .filter(day => day.statutoryMin > 0 && isInPeriod(day.date, period))
    .map(day => day.date);
  const restHistoryDate = getRestHistoryDate(period.firstDate);
  const recentPeriods = periods.filter(({date}) => date >= restHistoryDate);
  return [
    ...listRestFlags(recentPeriods, limits),
    ...listBreakFlags(recentPeriods, limits),
    ...listOvertimeFlags(days, overtimeDates, limits),
  ].filter(flag => isInPeriod(flag.date, period));
}
