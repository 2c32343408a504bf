import {groupBy, sumBy} from '@utils/collections';
import {MINUTE_MS, toTimestamp} from '../calendar';
import {getEntryDate} from './entries';
import {calculateStatutoryOvertime} from './statutoryOvertime';

/**
 * A finished work entry. `startMin` and `endMin` are minutes since the epoch.
 *
 * @typedef {{date: string, startMin: number, endMin: number, workedMin: number}} WorkPeriod
 */

/**
 * @param {import('./entries').TimeEntry[]} entries In order of start.
 * @returns {WorkPeriod[]}
 */
export function listWorkPeriods(entries) {
  return entries
    .filter(entry => entry.kind === 'work' && entry.end)
    .map(entry => {
      const startMin = toTimestamp(entry.start) / MINUTE_MS;
      const endMin = toTimestamp(entry.end) / MINUTE_MS;
      const workedMin = endMin - startMin - entry.breakMin;
      return {date: getEntryDate(entry), startMin, endMin, workedMin};
    });
}

export function sumWorkedMinutes(periods) {
  return sumBy(periods, period => period.workedMin);
}

/** Returns each date of `periods` with its work and statutory overtime. */
export function listStatutoryDays(periods) {
  return calculateStatutoryOvertime(
    [...groupBy(periods, period => period.date)].map(([date, dayPeriods]) => ({
      date,
      workedMin: sumWorkedMinutes(dayPeriods),
    })),
  );
}
