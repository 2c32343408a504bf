import {addDays, addMonths} from '../calendar';

/** @typedef {{firstDate: string, lastDate: string}} Period Both dates are inclusive. */

/** The lengths of the periods that end today. The first is the default. */
export const PRESET_MONTH_COUNTS = [1, 3, 12];

const MAX_DAY_COUNT = 366;

function clampDate(date, minimum, maximum) {
  return [minimum, date, maximum].sort()[1];
}

/** @returns {Period} */
export function getRecentPeriod(today, monthCount = PRESET_MONTH_COUNTS[0]) {
  return {
    firstDate: addDays(addMonths(today, -monthCount), 1),
    lastDate: today,
  };
}

/**
 * Sets one end of a period, to today at the latest. The other end moves as far as is needed to
 * keep the length between one day and one year.
 *
 * @param {Period} period
 * @param {{field: keyof Period, date: string, today: string}} change
 * @returns {Period}
 */
export function changePeriod({firstDate, lastDate}, {field, date, today}) {
  const end = date < today ? date : today;
  return field === 'firstDate'
    ? {
        firstDate: end,
        lastDate: clampDate(lastDate, end, addDays(end, MAX_DAY_COUNT - 1)),
      }
    : {
        firstDate: clampDate(firstDate, addDays(end, 1 - MAX_DAY_COUNT), end),
        lastDate: end,
      };
}
