import {isArchivedDate} from '@domain/retention';
import {useToday} from '@hooks/useNow';
import {
  useInspectionArchiveQuery,
  useInspectionSummaryQuery,
} from '@redux/inspection/queries';

/** Returns a query whose data is undefined until the phone holds the whole period. */
export function useInspectionSummary(projectId, period) {
  const today = useToday();
  const isArchived = isArchivedDate(period.firstDate, today);
  const archiveQuery = useInspectionArchiveQuery(period, {skip: !isArchived});
  const summaryQuery = useInspectionSummaryQuery({projectId, today, ...period});
  return isArchived && archiveQuery.currentData === undefined
    ? {...archiveQuery, data: undefined}
    : {...summaryQuery, data: summaryQuery.currentData};
}
