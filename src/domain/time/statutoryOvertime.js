import {getWeekIndex} from '../calendar';

// Ordinary working hours under arbeidsmiljøloven § 10-4.
const ORDINARY_DAY_MIN = 9 * 60;
const ORDINARY_WEEK_MIN = 40 * 60;

/**
 * @typedef {object} StatutoryDay
 * @property {string} date
 * @property {number} workedMin
 * @property {number} dailyExcessMin Work beyond 9 hours on the date.
 * @property {number} weeklyExcessMin Other work on the date that is beyond 40 hours in its ISO week.
 * @property {number} statutoryMin The sum of the two.
 */

/**
 * @param {{date: string, workedMin: number}[]} days One per date, in date order.
 * @returns {StatutoryDay[]}
 */
export function calculateStatutoryOvertime(days) {
  let currentWeekIndex = null;
  let remainingWeekMin = 0;
  return days.map(({date, workedMin}) => {
    const weekIndex = getWeekIndex(date);
    if (weekIndex !== currentWeekIndex) {
      currentWeekIndex = weekIndex;
      remainingWeekMin = ORDINARY_WEEK_MIN;
    }
    const withinDayMin = Math.min(workedMin, ORDINARY_DAY_MIN);
    const ordinaryMin = Math.min(withinDayMin, remainingWeekMin);
    remainingWeekMin -= ordinaryMin;
    return {
      date,
      workedMin,
      dailyExcessMin: workedMin - withinDayMin,
      weeklyExcessMin: withinDayMin - ordinaryMin,
      statutoryMin: workedMin - ordinaryMin,
    };
  });
}
