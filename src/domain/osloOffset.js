const STANDARD_OFFSET_HOURS = 1;
const SUMMER_OFFSET_HOURS = 2;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a month that has 31 days. */
function getTransitionTimestamp(year, monthIndex) {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

/**
 * Returns Oslo's offset from UTC by the summer time rule in force since 1996. It is calculated
 * because Intl.DateTimeFormat in Hermes differs between platforms, and pay depends on the result.
 *
 * @param {number} timestamp Milliseconds since the epoch.
 */
export function getOsloOffsetHours(timestamp) {
  const year = new Date(timestamp).getUTCFullYear();
  const isSummerTime =
    timestamp >= getTransitionTimestamp(year, MARCH_INDEX) &&
    timestamp < getTransitionTimestamp(year, OCTOBER_INDEX);
  return isSummerTime ? SUMMER_OFFSET_HOURS : STANDARD_OFFSET_HOURS;
}
