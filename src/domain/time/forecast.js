import {
  addDays,
  addMinutes,
  getOsloDate,
  MINUTE_MS,
  toInstant,
  toIsoString,
  toTimestamp,
  truncateToMinute,
} from '../calendar';
import {endBreak} from './clock';
import {getEntryDate} from './entries';
import {listNewFlags} from './limits';
import {getContractMinutes} from './overtime';
import {listOvertimeFlags} from './overtimeFlags';
import {summarizeEntries} from './summary';
import {getRestHistoryDate, listRestFlags} from './workingTime';
import {listStatutoryDays, listWorkPeriods} from './workPeriods';

const MIN_FORECAST_MIN = 60;
const EARLIEST_USUAL_START = '06:00';

/**
 * The limits that a user is about to exceed.
 *
 * @typedef {object} Forecast
 * @property {import('./limits').Flag[]} flags
 * @property {string} [plannedEnd] While the clock runs, `flags` assume work until this instant.
 * @property {string} [restEnd] Set while a daily rest that overlaps the working day is incomplete.
 */

/** Assumes that work continues until the contract hours are reached, and for at least an hour. */
function forecastRunningEntry(running, entries, {user, limits, now}) {
  const date = getEntryDate(running);
  const {workedMin} = summarizeEntries(
    entries.filter(entry => getEntryDate(entry) === date),
    now,
  );
  const plannedEnd = addMinutes(
    truncateToMinute(now),
    Math.max(getContractMinutes(user, date) - workedMin, MIN_FORECAST_MIN),
  );
  const [planned] = listWorkPeriods([
    {...endBreak(running, now), end: plannedEnd},
  ]);
  const earlier = listWorkPeriods(entries).filter(
    period => period.startMin < planned.startMin,
  );
  const periods = [...earlier, planned];
  const restHistoryDate = getRestHistoryDate(date);
  const recent = earlier.filter(period => period.date >= restHistoryDate);
  const flags = [
    ...listNewFlags(
      listRestFlags([...recent, planned], limits),
      listRestFlags(recent, limits),
    ),
    ...listOvertimeFlags(listStatutoryDays(periods), [date], limits),
  ];
  return {flags, plannedEnd};
}

function findRestEnd(lastPeriod, {limits, now}) {
  const restEndMs = (lastPeriod.endMin + limits.dailyRestMin) * MINUTE_MS;
  const nextStart = toInstant(
    addDays(lastPeriod.date, 1),
    EARLIEST_USUAL_START,
  );
  return restEndMs > Math.max(now, toTimestamp(nextStart))
    ? toIsoString(restEndMs)
    : undefined;
}

/**
 * @param {import('./entries').TimeEntry[]} entries One user's history, in order of start.
 * @param {{user: object, limits: import('./limits').Limits, now: number}} context
 * @returns {Forecast}
 */
export function createForecast(entries, context) {
  const {limits, now} = context;
  const started = entries.filter(entry => toTimestamp(entry.start) <= now);
  const running = started.find(entry => entry.status === 'running');
  if (running) {
    return forecastRunningEntry(running, started, context);
  }
  const periods = listWorkPeriods(started);
  const lastPeriod = periods.at(-1);
  return {
    flags: listOvertimeFlags(
      listStatutoryDays(periods),
      [getOsloDate(now)],
      limits,
    ),
    restEnd: lastPeriod && findRestEnd(lastPeriod, context),
  };
}
