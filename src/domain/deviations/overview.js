import {groupBy, listDistinct} from '@utils/collections';
import {addMonths, getElapsedMinutes, getMonth, getOsloDate} from '../calendar';
import {DEVIATION_TYPES, isOverdue, sortByDueDate} from './deviation';

/** @typedef {import('./deviation').Deviation} Deviation */

export const OVERVIEW_MONTH_COUNT = 6;

const DAY_MINUTES = 24 * 60;

/** Returns the six months that end with the month of `date`. */
export function getOverviewPeriod(date) {
  const {firstDate, lastDate} = getMonth(date);
  return {firstDate: addMonths(firstDate, 1 - OVERVIEW_MONTH_COUNT), lastDate};
}

function countByType(deviations) {
  const groups = groupBy(deviations, deviation => deviation.type);
  return Object.fromEntries(
    DEVIATION_TYPES.map(type => [type, groups.get(type)?.length ?? 0]),
  );
}

/** The median is used because one forgotten deviation would dominate a mean. Null if none is closed. */
function getMedianDaysToClose(deviations) {
  const durations = deviations
    .filter(({closedAt}) => closedAt)
    .map(({createdAt, closedAt}) => getElapsedMinutes(createdAt, closedAt))
    .sort((first, second) => first - second);
  if (durations.length === 0) {
    return null;
  }
  const middleIndex = (durations.length - 1) / 2;
  const medianMinutes =
    (durations[Math.floor(middleIndex)] + durations[Math.ceil(middleIndex)]) /
    2;
  return Math.round((medianMinutes / DAY_MINUTES) * 10) / 10;
}

function summarizeDeviations({reported, unresolved, today}) {
  return {
    reportedCount: reported.length,
    closedCount: reported.filter(({status}) => status === 'closed').length,
    daysToClose: getMedianDaysToClose(reported),
    unresolvedCount: unresolved.length,
    unassignedCount: unresolved.filter(({assigneeId}) => !assigneeId).length,
    overdueCount: unresolved.filter(deviation => isOverdue(deviation, today))
      .length,
  };
}

function listMonthCounts(reported, period) {
  const groups = groupBy(reported, ({occurredAt}) =>
    getOsloDate(occurredAt).slice(0, 7),
  );
  return Array.from({length: OVERVIEW_MONTH_COUNT}, (_, index) => {
    const firstDate = addMonths(period.firstDate, index);
    const deviations = groups.get(firstDate.slice(0, 7)) ?? [];
    return {
      firstDate,
      totalCount: deviations.length,
      countsByType: countByType(deviations),
    };
  });
}

/** The projects with the most overdue, then unresolved, then reported deviations come first. */
function listProjectSummaries({reported, unresolved, today}) {
  const [reportedGroups, unresolvedGroups] = [reported, unresolved].map(
    deviations => groupBy(deviations, ({projectId}) => projectId ?? ''),
  );
  return listDistinct([...reportedGroups.keys(), ...unresolvedGroups.keys()])
    .map(projectId => ({
      projectId,
      ...summarizeDeviations({
        reported: reportedGroups.get(projectId) ?? [],
        unresolved: unresolvedGroups.get(projectId) ?? [],
        today,
      }),
    }))
    .sort(
      (first, second) =>
        second.overdueCount - first.overdueCount ||
        second.unresolvedCount - first.unresolvedCount ||
        second.reportedCount - first.reportedCount,
    );
}

/**
 * @param {object} input
 * @param {Deviation[]} input.reported The deviations that occurred in `period`.
 * @param {Deviation[]} input.unresolved Those that are not closed, of any age.
 * @param {{firstDate: string}} input.period
 * @param {string} input.today
 */
export function buildOverview(input) {
  const {reported, unresolved, period, today} = input;
  return {
    ...summarizeDeviations(input),
    countsByType: countByType(reported),
    months: listMonthCounts(reported, period),
    projects: listProjectSummaries(input),
    overdue: sortByDueDate(
      unresolved.filter(deviation => isOverdue(deviation, today)),
    ),
  };
}
