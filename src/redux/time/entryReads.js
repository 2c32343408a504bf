import {
  addDays,
  addMinutes,
  getInstantRange,
  getIsoWeek,
  toInstant,
} from '@domain/calendar';
import {listRejectReasons} from '@domain/review';
import {getEntryDate, MAX_ENTRY_MINUTES} from '@domain/time/entries';
import {calculateOvertime} from '@domain/time/overtime';
import {groupBy} from '@utils/collections';

const RECENT_ENTRY_COUNT = 30;
const MAX_OPEN_ENTRY_COUNT = 50;

export function listStoredEntries(reader, {userId, firstDate, lastDate}) {
  return reader.listRecords({
    entity: 'timeEntry',
    userId,
    ...getInstantRange(firstDate, lastDate),
  });
}

/** Returns a user's entries in order of start, with overtime that includes unsynced changes. */
export async function listEntries({reader}, {userId, firstDate, lastDate}) {
  return calculateOvertime(
    await listStoredEntries(reader, {userId, firstDate, lastDate}),
    await reader.getRecord('user', userId),
  );
}

/** Returns the entries that an entry starting on `date` can overlap. */
export function listAdjacentEntries({reader}, userId, date) {
  return listStoredEntries(reader, {
    userId,
    firstDate: addDays(date, -2),
    lastDate: addDays(date, 2),
  });
}

export function findRunningEntry({reader, userId}) {
  return reader.findRecord({
    entity: 'timeEntry',
    userId,
    status: 'running',
    isDescending: true,
  });
}

/** @returns {Promise<{project: object, job: object | null, date: string}[]>} The active projects last worked on, latest first. */
export async function listRecentProjects({reader, userId, services}) {
  const entries = await reader.listRecords({
    entity: 'timeEntry',
    userId,
    // A holiday booked ahead would otherwise fill the page.
    before: addMinutes(services.clock.now(), MAX_ENTRY_MINUTES),
    isDescending: true,
    limit: RECENT_ENTRY_COUNT,
  });
  const entriesByProject = groupBy(entries, entry => entry.projectId);
  const usages = await Promise.all(
    [...entriesByProject.values()].map(async ([entry]) => {
      const job = await reader.getRecord('job', entry.jobId);
      return {
        project: await reader.getRecord('project', entry.projectId),
        job: job?.status === 'open' ? job : null,
        date: getEntryDate(entry),
      };
    }),
  );
  return usages.filter(({project}) => project?.status === 'active');
}

/**
 * Returns the weeks that the user has yet to submit: the rejected ones, then past ones with
 * drafts, each latest first.
 *
 * @returns {Promise<{id: string, week: object, reasons: string[]}[]>}
 */
export async function listOpenWeeks({reader, userId}, {today}) {
  const query = {
    entity: 'timeEntry',
    userId,
    isDescending: true,
    limit: MAX_OPEN_ENTRY_COUNT,
  };
  const before = toInstant(getIsoWeek(today).firstDate);
  const entriesByStatus = await Promise.all([
    reader.listRecords({...query, status: 'rejected'}),
    reader.listRecords({...query, status: 'draft', before}),
  ]);
  const entriesByMonday = groupBy(
    entriesByStatus.flat(),
    entry => getIsoWeek(getEntryDate(entry)).firstDate,
  );
  return [...entriesByMonday].map(([monday, entries]) => ({
    id: monday,
    week: getIsoWeek(monday),
    reasons: listRejectReasons(entries),
  }));
}
