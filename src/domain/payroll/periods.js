import {addDays, addMonths, countDaysBetween, getMonth} from '../calendar';

/** @typedef {{from: string, to: string}} Period Both dates are inclusive. */

/** @param {Period} period */
export function isCalendarMonth({from, to}) {
  const {firstDate, lastDate} = getMonth(from);
  return from === firstDate && to === lastDate;
}

/**
 * Sets `field` to `date`. If `from` would then be after `to`, the other field becomes the first
 * or last day of the month of `date`.
 *
 * @param {Period} period
 * @param {'from' | 'to'} field
 */
export function setPeriodDate({from, to}, field, date) {
  const {firstDate, lastDate} = getMonth(date);
  return field === 'from'
    ? {from: date, to: date <= to ? to : lastDate}
    : {from: from <= date ? from : firstDate, to: date};
}

/**
 * Returns the adjacent period. One that lasts a month, such as the 21st to the 20th, moves by a
 * month, and any other by its number of days.
 *
 * @param {Period} period
 * @param {1 | -1} direction
 */
export function movePeriod({from, to}, direction) {
  const dayAfter = addDays(to, 1);
  const moveDate = date =>
    addMonths(from, 1) === dayAfter
      ? addMonths(date, direction)
      : addDays(date, direction * countDaysBetween(from, dayAfter));
  return direction === 1
    ? {from: dayAfter, to: addDays(moveDate(dayAfter), -1)}
    : {from: moveDate(from), to: addDays(from, -1)};
}

/**
 * Returns the period after the latest exported one if it has ended, or else that exported one.
 * Without exports it is the previous month.
 *
 * @param {Period[]} exportedPeriods
 */
export function getDefaultPeriod(exportedPeriods, today) {
  const [latest] = [...exportedPeriods].sort(
    (first, second) =>
      countDaysBetween(first.to, second.to) ||
      countDaysBetween(second.from, first.from),
  );
  if (!latest) {
    const {firstDate, lastDate} = getMonth(addMonths(today, -1));
    return {from: firstDate, to: lastDate};
  }
  const next = movePeriod(latest, 1);
  return next.to < today ? next : {from: latest.from, to: latest.to};
}
