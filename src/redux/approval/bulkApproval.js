import {getOsloDate} from '@domain/calendar';
import {fetchArchivedRecords} from '@sync/archive';
import {getArchivedHistory, readTimesheets} from '../time/timesheetReads';
import {listWaitingUserIds} from './approvalReads';

/**
 * Finds the submitted entries of `week` whose owners have no flags. For a week whose history
 * starts before the retention period, it needs a connection.
 *
 * Resolves to `{entries, unflaggedCount, flaggedCount}`, where the counts are of users.
 */
export const planBulkApproval =
  week =>
  async (_dispatch, _getState, {workspace, services}) => {
    const today = getOsloDate(services.clock.now());
    const userIds = await listWaitingUserIds(workspace, week);
    const archivedHistory = getArchivedHistory(week, today);
    if (archivedHistory) {
      for (const userId of userIds) {
        await fetchArchivedRecords(workspace, {...archivedHistory, userId});
      }
    }
    const users = await workspace.reader.listRecords({
      entity: 'user',
      id: userIds,
    });
    const timesheets = await readTimesheets(workspace, users, week);
    const unflagged = timesheets.filter(({flags}) => flags.length === 0);
    return {
      entries: unflagged
        .flatMap(timesheet => timesheet.entries)
        .filter(entry => entry.status === 'submitted'),
      unflaggedCount: unflagged.length,
      flaggedCount: timesheets.length - unflagged.length,
    };
  };
