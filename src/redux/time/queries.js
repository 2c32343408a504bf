import {listEntryTags} from '@storage/changeTags';
import {defineLocalQuery} from '../queries';
import {getBankBalance, listBankLines} from './bankReads';
import {findRunningEntry, listEntries, listRecentProjects} from './entryReads';
import {readForecast, readTimesheet} from './timesheetReads';

function listBankTags(userId) {
  return [...listEntryTags(userId), 'timeBank', 'timeBankAdjustment', 'user'];
}

function listTimesheetTags(userId) {
  return [...listEntryTags(userId), 'user', 'company'];
}

/** Takes `{userId, firstDate, lastDate}`. */
export const useEntriesQuery = defineLocalQuery(
  'timeEntries',
  ({userId}) => [...listEntryTags(userId), 'user'],
  listEntries,
);

/** Takes `{userId, firstDate, lastDate}`. It reads only what is on the phone. */
export const useTimesheetQuery = defineLocalQuery(
  'timesheet',
  ({userId}) => listTimesheetTags(userId),
  readTimesheet,
);

/** Takes `{now, isClockingIn?}`. */
export const useForecastQuery = defineLocalQuery(
  'workingTimeForecast',
  (_options, ownId) => listTimesheetTags(ownId),
  readForecast,
);

export const useRunningEntryQuery = defineLocalQuery(
  'runningEntry',
  (_argument, ownId) => listEntryTags(ownId),
  findRunningEntry,
);

/** Takes an entry's id. Its data is the entry without unsynced changes, or null. */
export const useServerEntryQuery = defineLocalQuery(
  'serverEntry',
  ['timeEntry'],
  ({reader}, id) => reader.getServerRecord('timeEntry', id),
);

/** Takes a user id. Its data is minutes. */
export const useBankBalanceQuery = defineLocalQuery(
  'bankBalance',
  listBankTags,
  getBankBalance,
);

/** Takes `{userId, limit}`. */
export const useBankLinesQuery = defineLocalQuery(
  'bankLines',
  ({userId}) => listBankTags(userId),
  listBankLines,
);

export const useRecentProjectsQuery = defineLocalQuery(
  'recentProjects',
  (_argument, ownId) => [...listEntryTags(ownId), 'project', 'job'],
  listRecentProjects,
);
