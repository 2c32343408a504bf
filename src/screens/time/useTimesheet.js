import {skipToken} from '@reduxjs/toolkit/query/react';
import {isArchivedDate} from '@domain/retention';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {useArchiveQuery} from '@redux/archive';
import {useTimesheetQuery} from '@redux/time/queries';
import {getArchivedHistory} from '@redux/time/timesheetReads';

/**
 * Queries a `Timesheet`, and fetches the part of a colleague's hours that the phone does not keep.
 * It waits for that only if the period itself is archived: history alone adds to the 52-week total.
 * `isHistoryMissing` says that the period has statutory overtime and that this total may be too low.
 */
export function useTimesheet(userId, {firstDate, lastDate}) {
  const today = useToday();
  const isOwn = useCurrentUser().id === userId;
  const request = {userId, firstDate, lastDate};
  const archiveQuery = useArchiveQuery(
    !isOwn && getArchivedHistory(request, today),
  );
  const isComplete =
    archiveQuery.isComplete || !isArchivedDate(firstDate, today);
  const query = useTimesheetQuery(isComplete ? request : skipToken);
  const isHistoryMissing =
    archiveQuery.isError && query.data?.days.some(day => day.statutoryMin > 0);
  return isComplete ? {...query, isHistoryMissing} : archiveQuery;
}
