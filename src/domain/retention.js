import {addDays, addMonths} from './calendar';

const RETENTION_MONTH_COUNT = 13;
// The server normalizes 31 February to March, whereas `addMonths` clamps to the end of the month.
const MARGIN_DAY_COUNT = 3;

/** Returns the date before which a phone deletes other people's finished records. */
export function getEvictionDate(today) {
  return addMonths(today, -RETENTION_MONTH_COUNT);
}

/** Returns the first date from which a supervisor's phone holds all of other people's records. */
export function getFirstRetainedDate(today) {
  return addDays(getEvictionDate(today), MARGIN_DAY_COUNT);
}

/** Reports whether other people's records of `date` must be fetched from the server. */
export function isArchivedDate(date, today) {
  return date < getFirstRetainedDate(today);
}
