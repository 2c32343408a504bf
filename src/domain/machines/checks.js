import {
  addDays,
  addMonths,
  getIsoWeek,
  getMonth,
  toInstant,
  toIsoString,
} from '../calendar';
import {isWorkingDay} from '../workingDays';

/**
 * @typedef {object} Check
 * @property {keyof typeof TEMPLATE_FIELDS} kind
 * @property {string} templateId
 * @property {string | null} submittedAt When it was last done.
 * @property {'done' | 'due' | 'overdue'} status
 */

/** @typedef {Record<string, {start: string, previousStart: string}>} CheckPeriods Instants, by kind. */

/** The field of a machine that holds the template of each kind of check. */
export const TEMPLATE_FIELDS = {
  machineDaily: 'dailyTemplateId',
  machineWeekly: 'weeklyTemplateId',
  machineMonthly: 'monthlyTemplateId',
};

export const MACHINE_CHECK_KINDS = Object.keys(TEMPLATE_FIELDS);

function getPreviousWorkingDay(date) {
  const previousDate = addDays(date, -1);
  return isWorkingDay(previousDate)
    ? previousDate
    : getPreviousWorkingDay(previousDate);
}

function createPeriod(firstDate, previousFirstDate) {
  return {
    start: toInstant(firstDate),
    previousStart: toInstant(previousFirstDate),
  };
}

/** @returns {CheckPeriods} */
export function getCheckPeriods(today) {
  const monday = getIsoWeek(today).firstDate;
  const firstOfMonth = getMonth(today).firstDate;
  return {
    machineDaily: createPeriod(today, getPreviousWorkingDay(today)),
    machineWeekly: createPeriod(monday, addDays(monday, -7)),
    machineMonthly: createPeriod(firstOfMonth, addMonths(firstOfMonth, -1)),
  };
}

/** A check is due once in each period, and overdue once the machine has gone a whole period without it. */
function getCheckStatus(machine, submittedAt, {start, previousStart}) {
  if (submittedAt && toIsoString(submittedAt) >= start) {
    return 'done';
  }
  const uncheckedSince = toIsoString(submittedAt ?? machine.createdAt ?? start);
  return uncheckedSince < previousStart ? 'overdue' : 'due';
}

/**
 * Returns the checks for which `machine` has a template.
 *
 * @param {{kind: string, submittedAt: string | null}[]} lastChecks
 * @param {CheckPeriods} periods
 * @returns {Check[]}
 */
export function listChecks(machine, lastChecks, periods) {
  return MACHINE_CHECK_KINDS.filter(kind => machine[TEMPLATE_FIELDS[kind]]).map(
    kind => {
      const submittedAt =
        lastChecks.find(check => check.kind === kind)?.submittedAt ?? null;
      return {
        kind,
        templateId: machine[TEMPLATE_FIELDS[kind]],
        submittedAt,
        status: getCheckStatus(machine, submittedAt, periods[kind]),
      };
    },
  );
}

/** Returns the check to do first, which is the most frequent one that is not done. */
export function findDueCheck(checks) {
  return checks.find(check => check.status !== 'done');
}

/** @returns {'archived' | 'outOfService' | 'overdue' | 'due' | 'done' | 'unscheduled'} */
export function getMachineStatus(machine, checks, failedRunIds) {
  if (machine.status === 'archived') {
    return 'archived';
  }
  if (failedRunIds.length > 0) {
    return 'outOfService';
  }
  return (
    ['overdue', 'due', 'done'].find(status =>
      checks.some(check => check.status === status),
    ) ?? 'unscheduled'
  );
}
