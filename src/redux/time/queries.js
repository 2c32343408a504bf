import {defineLocalQuery} from '../queries';
import {getBankBalance, listBankLines} from './bankReads';
import {findRunningEntry, listEntries, listRecentProjects} from './entryReads';
import {readForecast, readTimesheet} from './timesheetReads';

const BANK_ENTITIES = ['timeEntry', 'timeBank', 'timeBankAdjustment', 'user'];
const TIMESHEET_ENTITIES = ['timeEntry', 'user', 'company'];

/** Takes `{userId, firstDate, lastDate}`. */
export const useEntriesQuery = defineLocalQuery(
  'timeEntries',
  ['timeEntry', 'user'],
  listEntries,
);

/** Takes `{userId, firstDate, lastDate}`. It reads only what is on the phone. */
export const useTimesheetQuery = defineLocalQuery(
  'timesheet',
  TIMESHEET_ENTITIES,
  readTimesheet,
);

/** Takes `{now, isClockingIn?}`. */
export const useForecastQuery = defineLocalQuery(
  'workingTimeForecast',
  TIMESHEET_ENTITIES,
  readForecast,
);

export const useRunningEntryQuery = defineLocalQuery(
  'runningEntry',
  ['timeEntry'],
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
  BANK_ENTITIES,
  getBankBalance,
);

/** Takes `{userId, limit}`. */
export const useBankLinesQuery = defineLocalQuery(
  'bankLines',
  BANK_ENTITIES,
  listBankLines,
);

export const useRecentProjectsQuery = defineLocalQuery(
  'recentProjects',
  ['timeEntry', 'project', 'job'],
  listRecentProjects,
);
