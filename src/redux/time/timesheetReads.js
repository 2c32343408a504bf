import {
  addDays,
  getInstantRange,
  getOsloDate,
  isInPeriod,
} from '@domain/calendar';
import {getFirstRetainedDate} from '@domain/retention';
import {startEntry} from '@domain/time/clock';
import {getEntryDate} from '@domain/time/entries';
import {createForecast} from '@domain/time/forecast';
import {LIMITS} from '@domain/time/limits';
import {calculateOvertime} from '@domain/time/overtime';
import {
  getOvertimeHistoryDate,
  getRestHistoryDate,
  listFlags,
} from '@domain/time/workingTime';
import {listStatutoryDays, listWorkPeriods} from '@domain/time/workPeriods';
import {groupBy} from '@utils/collections';
import {listStoredEntries} from './entryReads';

/**
 * One user's hours in a period.
 *
 * @typedef {object} Timesheet
 * @property {import('@api/types').Schemas['User']} user
 * @property {{firstDate: string, lastDate: string}} period
 * @property {import('@domain/time/entries').TimeEntry[]} entries In order of start.
 * @property {import('@domain/time/statutoryOvertime').StatutoryDay[]} days Those with finished work.
 * @property {import('@domain/time/limits').Flag[]} flags
 */

async function readLimits(reader) {
  const company = await reader.findRecord({entity: 'company'});
  return LIMITS[company.workingTimeLimits];
}

/**
 * Reads a year of a user's history only if the period has statutory overtime, since no other
 * work causes an overtime flag.
 *
 * @returns {Promise<Timesheet[]>}
 */
export async function readTimesheets({reader}, users, {firstDate, lastDate}) {
  const period = {firstDate, lastDate};
  const limits = await readLimits(reader);
  const recentRange = getInstantRange(
    getRestHistoryDate(firstDate),
    addDays(lastDate, 1),
  );
  const earlierRange = {
    ...getInstantRange(getOvertimeHistoryDate(firstDate)),
    before: recentRange.from,
  };
  const listEntries = (userId, range) =>
    reader.listRecords({entity: 'timeEntry', userId, ...range});
  const userIds = users.map(user => user.id);
  const recentByUserId = groupBy(
    await listEntries(userIds, recentRange),
    entry => entry.userId,
  );
  const timesheets = [];
  for (const user of users) {
    const recent = recentByUserId.get(user.id) ?? [];
    const days = listStatutoryDays(listWorkPeriods(recent)).filter(day =>
      isInPeriod(day.date, period),
    );
    const earlier = days.some(day => day.statutoryMin > 0)
      ? await listEntries(user.id, earlierRange)
      : [];
    const entries = calculateOvertime(
      recent.filter(entry => isInPeriod(getEntryDate(entry), period)),
      user,
    );
    const flags = listFlags([...earlier, ...recent], period, limits);
    timesheets.push({user, period, entries, days, flags});
  }
  return timesheets;
}

/** @returns {Promise<Timesheet>} */
export async function readTimesheet(workspace, {userId, ...period}) {
  const user = await workspace.reader.getRecord('user', userId);
  const [timesheet] = await readTimesheets(workspace, [user], period);
  return timesheet;
}

/**
 * Returns the argument of `fetchArchivedRecords` for the entries that a colleague's timesheet
 * needs and the phone does not keep, or null if there are none.
 */
export function getArchivedHistory({userId, firstDate, lastDate}, today) {
  const historyDate = getOvertimeHistoryDate(firstDate);
  const [lastArchivedDate] = [
    addDays(lastDate, 1),
    addDays(getFirstRetainedDate(today), -1),
  ].sort();
  return historyDate > lastArchivedDate
    ? null
    : {
        entity: 'timeEntry',
        userId,
        firstDate: historyDate,
        lastDate: lastArchivedDate,
      };
}

/** With `isClockingIn`, the forecast assumes that the user starts the clock at `now`. */
export async function readForecast({reader, userId}, {now, isClockingIn}) {
  const today = getOsloDate(now);
  const entries = await listStoredEntries(reader, {
    userId,
    firstDate: getOvertimeHistoryDate(today),
    lastDate: today,
  });
  return createForecast(
    isClockingIn ? [...entries, startEntry({userId}, now)] : entries,
    {
      user: await reader.getRecord('user', userId),
      limits: await readLimits(reader),
      now,
    },
  );
}
