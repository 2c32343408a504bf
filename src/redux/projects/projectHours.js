import {getInstantRange} from '@domain/calendar';
import {getDurationMinutes} from '@domain/time/entries';
import {groupBy, sumBy} from '@utils/collections';
import {defineLocalQuery} from '../queries';

/** @returns {{id: string, workedMin: number}[]} Largest first. The id is empty for entries without `field`. */
function listTotalsBy(field, entries) {
  return [...groupBy(entries, entry => entry[field] ?? '')]
    .map(([id, group]) => ({id, workedMin: sumBy(group, getDurationMinutes)}))
    .sort((first, second) => second.workedMin - first.workedMin);
}

/** Totals the finished work entries of a project from `firstDate` through `lastDate`. */
export async function readProjectHours(
  {reader},
  {projectId, firstDate, lastDate},
) {
  const storedEntries = await reader.listRecords({
    entity: 'timeEntry',
    projectId,
    ...getInstantRange(firstDate, lastDate),
  });
  const entries = storedEntries.filter(
    entry => entry.kind === 'work' && entry.end,
  );
  return {
    workedMin: sumBy(entries, getDurationMinutes),
    approvedMin: sumBy(
      entries.filter(entry => entry.status === 'approved'),
      getDurationMinutes,
    ),
    userTotals: listTotalsBy('userId', entries),
    jobTotals: listTotalsBy('jobId', entries),
  };
}

export const useProjectHoursQuery = defineLocalQuery(
  'projectHours',
  ['timeEntry'],
  readProjectHours,
);
