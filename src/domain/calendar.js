// Dates are YYYY-MM-DD and times of day HH:mm, in Europe/Oslo whatever the phone's time zone.
// An instant is an RFC 3339 string or milliseconds since the epoch.
import {addDays as addCalendarDays} from 'date-fns/addDays';
import {addMonths as addCalendarMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {getISOWeek} from 'date-fns/getISOWeek';
import {getISOWeekYear} from 'date-fns/getISOWeekYear';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {getOsloOffsetHours} from './osloOffset';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const WEEK_MS = 7 * 24 * HOUR_MS;
const FIRST_MONDAY_MS = Date.parse('1970-01-05');

function getOsloOffsetMs(timestamp) {
  return getOsloOffsetHours(timestamp) * HOUR_MS;
}

function formatOsloDateTime(instant) {
  const timestamp = toTimestamp(instant);
  return new Date(timestamp + getOsloOffsetMs(timestamp)).toISOString();
}

function formatDate(localDate) {
  return formatISO(localDate, {representation: 'date'});
}

export function toTimestamp(instant) {
  return new Date(instant).getTime();
}

/** Returns the instant in the canonical UTC format, which sorts as a string. */
export function toIsoString(instant) {
  return new Date(instant).toISOString();
}

export function getOsloDate(instant) {
  return formatOsloDateTime(instant).slice(0, 10);
}

export function getOsloTime(instant) {
  return formatOsloDateTime(instant).slice(11, 16);
}

/**
 * Returns the instant at which Oslo's clocks show `time` on `date`.
 * A repeated hour resolves to its second occurrence, and a skipped hour to the next one.
 */
export function toInstant(date, time = '00:00') {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const estimateMs = wallClockMs - getOsloOffsetMs(wallClockMs);
  return toIsoString(wallClockMs - getOsloOffsetMs(estimateMs));
}

export function truncateToMinute(instant) {
  return toIsoString(Math.floor(toTimestamp(instant) / MINUTE_MS) * MINUTE_MS);
}

export function addMinutes(instant, minuteCount) {
  return toIsoString(toTimestamp(instant) + minuteCount * MINUTE_MS);
}

export function getElapsedMinutes(start, end) {
  return Math.floor((toTimestamp(end) - toTimestamp(start)) / MINUTE_MS);
}

export function addDays(date, dayCount) {
  return formatDate(addCalendarDays(parseISO(date), dayCount));
}

export function addMonths(date, monthCount) {
  return formatDate(addCalendarMonths(parseISO(date), monthCount));
}

export function countDaysBetween(firstDate, lastDate) {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
}

/** Returns the dates from `firstDate` through `lastDate`. */
export function listDates(firstDate, lastDate) {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({length}, (_, index) => addDays(firstDate, index));
}

/** @returns {{year: number, number: number, firstDate: string, lastDate: string}} */
export function getIsoWeek(date) {
  const localDate = parseISO(date);
  const firstDate = formatDate(startOfISOWeek(localDate));
  return {
    year: getISOWeekYear(localDate),
    number: getISOWeek(localDate),
    firstDate,
    lastDate: addDays(firstDate, 6),
  };
}

/** Returns a number that the dates of one ISO week share. Use it in loops, where `getIsoWeek` is slow. */
export function getWeekIndex(date) {
  return Math.floor((Date.parse(date) - FIRST_MONDAY_MS) / WEEK_MS);
}

/** @returns {{firstDate: string, lastDate: string}} */
export function getMonth(date) {
  return {
    firstDate: `${date.slice(0, 7)}-01`,
    lastDate: formatDate(lastDayOfMonth(parseISO(date))),
  };
}

export function isInPeriod(date, {firstDate, lastDate}) {
  return date >= firstDate && date <= lastDate;
}

/** Returns the half-open range of instants that covers `firstDate` through `lastDate`. */
export function getInstantRange(firstDate, lastDate = firstDate) {
  return {from: toInstant(firstDate), before: toInstant(addDays(lastDate, 1))};
}
