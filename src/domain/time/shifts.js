/** @typedef {import('./workPeriods').WorkPeriod} WorkPeriod */

export const DAY_MIN = 24 * 60;

// Less time off than this between two dates is a break in a night shift.
const MIN_NIGHT_MIN = 3 * 60;

/** Returns the periods that start within 24 hours of the one at `firstIndex`, itself included. */
export function listPeriodsWithinDay(periods, firstIndex) {
  const dayEndMin = periods[firstIndex].startMin + DAY_MIN;
  let endIndex = firstIndex;
  while (periods[endIndex]?.startMin < dayEndMin) {
    endIndex++;
  }
  return periods.slice(firstIndex, endIndex);
}

/**
 * Returns the index of the period that the daily rest follows. That rest is the longest time off
 * in the 24 hours. If none lasts `dailyRestMin`, it is a night that work cut short, if there is one.
 */
function findRestIndex(dayPeriods, dailyRestMin) {
  const dayEndMin = dayPeriods[0].startMin + DAY_MIN;
  const gaps = dayPeriods.map(
    ({endMin}, index) =>
      (dayPeriods[index + 1]?.startMin ?? dayEndMin) - endMin,
  );
  const longestGapMin = Math.max(...gaps);
  const nightIndex = dayPeriods.findIndex(
    ({date}, index) =>
      dayPeriods[index + 1]?.date > date && gaps[index] >= MIN_NIGHT_MIN,
  );
  return longestGapMin < dailyRestMin && nightIndex !== -1
    ? nightIndex
    : gaps.indexOf(longestGapMin);
}

/**
 * Splits periods at each daily rest. A shift can span midnight and several projects.
 *
 * @param {WorkPeriod[]} periods In order of start.
 * @param {number} dailyRestMin
 * @returns {WorkPeriod[][]}
 */
export function listShifts(periods, dailyRestMin) {
  const shifts = [];
  for (let index = 0; index < periods.length; index += shifts.at(-1).length) {
    const dayPeriods = listPeriodsWithinDay(periods, index);
    shifts.push(
      dayPeriods.slice(0, findRestIndex(dayPeriods, dailyRestMin) + 1),
    );
  }
  return shifts;
}
