import {getBankMinutes, getEntryDate} from '@domain/time/entries';
import {defineLocalQuery} from '../queries';
import {
  findRunningEntry,
  getBankBalance,
  listEntries,
  readUnsyncedDays,
} from './entryReads';

const RECENT_ENTRY_COUNT = 30;
const BANK_ENTITIES = ['timeEntry', 'timeBank', 'timeBankAdjustment', 'user'];

/** Takes `{userId, firstDate, lastDate}`. */
export const useEntriesQuery = defineLocalQuery(
  'timeEntries',
  ['timeEntry', 'user'],
  listEntries,
);

export const useRunningEntryQuery = defineLocalQuery(
  'runningEntry',
  ['timeEntry'],
  findRunningEntry,
);

/** Takes a user id. Its data is minutes. */
export const useBankBalanceQuery = defineLocalQuery(
  'bankBalance',
  BANK_ENTITIES,
  getBankBalance,
);

/** Takes `{userId, limit}`. Its data is `{id, kind, date, amountMin, reason?}[]`, newest first. */
export const useBankLinesQuery = defineLocalQuery(
  'bankLines',
  BANK_ENTITIES,
  async (workspace, {userId, limit}) => {
    const query = {userId, hasAmount: true, isDescending: true};
    const {recalculated} = await readUnsyncedDays(workspace, userId);
    const [entries, adjustments] = await Promise.all(
      ['timeEntry', 'timeBankAdjustment'].map(entity =>
        workspace.reader.listRecords({
          ...query,
          entity,
          limit: limit + recalculated.length,
        }),
      ),
    );
    const entriesById = new Map(
      [...entries, ...recalculated].map(entry => [entry.id, entry]),
    );
    const entryLines = [...entriesById.values()].map(entry => ({
      id: entry.id,
      kind: entry.kind === 'timeOff' ? 'timeOff' : 'overtime',
      date: getEntryDate(entry),
      amountMin: getBankMinutes(entry),
    }));
    return [...entryLines, ...adjustments]
      .filter(line => line.amountMin !== 0)
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
      .slice(0, limit);
  },
);

/** Its data is `{project, job, date}[]`: the active projects last worked on, latest first. */
export const useRecentProjectsQuery = defineLocalQuery(
  'recentProjects',
  ['timeEntry', 'project', 'job'],
  async ({reader, userId}) => {
    const entries = await reader.listRecords({
      entity: 'timeEntry',
      userId,
      isDescending: true,
      limit: RECENT_ENTRY_COUNT,
    });
    const isLatestOfProject = (entry, index) =>
      index === entries.findIndex(other => other.projectId === entry.projectId);
    const usages = await Promise.all(
      entries.filter(isLatestOfProject).map(async entry => {
        const job = await reader.getRecord('job', entry.jobId);
        return {
          project: await reader.getRecord('project', entry.projectId),
          job: job?.status === 'open' ? job : null,
          date: getEntryDate(entry),
        };
      }),
    );
    return usages.filter(({project}) => project?.status === 'active');
  },
);
