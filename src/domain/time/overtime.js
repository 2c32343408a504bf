import {groupBy, sortBy, sumBy} from '@utils/collections';
import {toTimestamp} from '../calendar';
import {getDurationMinutes, getEntryDate} from './entries';

/**
 * Returns the length of the working day under the contract in force on `date`.
 *
 * @param {import('@api/types').Schemas['User']} user
 */
export function getContractMinutes(user, date) {
  const contract = user.previousContracts?.find(
    ({endsBefore}) => date < endsBefore,
  );
  return Math.round((contract?.hoursPerDay ?? user.contractHoursPerDay) * 60);
}

/** @param {{date: string, workedMin: number}} day */
export function getDayOvertime(user, {date, workedMin}) {
  return Math.max(workedMin - getContractMinutes(user, date), 0);
}

/**
 * Reports whether `day` has overtime under the contract or under the law.
 *
 * @param {import('./statutoryOvertime').StatutoryDay} day
 */
export function hasOvertime(user, day) {
  return getDayOvertime(user, day) > 0 || day.statutoryMin > 0;
}

/**
 * Returns the overtime of each of a day's entries. The sum is the work beyond `contractMin`,
 * and the latest entries carry it. Approved entries keep their overtime as far as the
 * unapproved ones can take the difference.
 *
 * @param {{workedMin: number, approvedOvertimeMin?: number}[]} entries In order of start.
 * @param {number} contractMin
 */
export function assignOvertime(entries, contractMin) {
  const shares = entries.map(({workedMin, approvedOvertimeMin}) => ({
    workedMin,
    isApproved: approvedOvertimeMin !== undefined,
    overtimeMin: Math.min(approvedOvertimeMin ?? 0, workedMin),
  }));
  const dayWorkedMin = sumBy(shares, share => share.workedMin);
  let differenceMin =
    Math.max(dayWorkedMin - contractMin, 0) -
    sumBy(shares, share => share.overtimeMin);

  for (const share of shares) {
    const removedMin = Math.min(share.overtimeMin, Math.max(-differenceMin, 0));
    share.overtimeMin -= removedMin;
    differenceMin += removedMin;
  }
  const latestFirst = [...shares].reverse();
  for (const share of [
    ...latestFirst.filter(({isApproved}) => !isApproved),
    ...latestFirst.filter(({isApproved}) => isApproved),
  ]) {
    const addedMin = Math.min(
      share.workedMin - share.overtimeMin,
      differenceMin,
    );
    share.overtimeMin += addedMin;
    differenceMin -= addedMin;
  }
  return shares.map(share => share.overtimeMin);
}

function toDayEntry(entry) {
  return {
    workedMin: entry.kind === 'work' ? getDurationMinutes(entry) : 0,
    approvedOvertimeMin:
      entry.status === 'approved' ? entry.overtimeMin : undefined,
  };
}

/** Returns `entries`, which cover whole days of `user`, in order of start with `overtimeMin` set. */
export function calculateOvertime(entries, user) {
  const sortedEntries = sortBy(entries, entry => toTimestamp(entry.start));
  return [...groupBy(sortedEntries, getEntryDate)].flatMap(
    ([date, dayEntries]) =>
      assignOvertime(
        dayEntries.map(toDayEntry),
        getContractMinutes(user, date),
      ).map((overtimeMin, index) => ({...dayEntries[index], overtimeMin})),
  );
}
