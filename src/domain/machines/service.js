import {countDaysBetween} from '../calendar';

const DUE_SOON_HOUR_COUNT = 25;
const DUE_SOON_DAY_COUNT = 14;
const STATUSES_BY_URGENCY = ['overdue', 'dueSoon', 'planned'];

function getLimitStatus(remainder, dueSoonRemainder) {
  if (remainder < 0) {
    return 'overdue';
  }
  return remainder <= dueSoonRemainder ? 'dueSoon' : 'planned';
}

/**
 * Returns the more urgent of the two limits that the last service set, or null if it set none.
 *
 * @param {{nextServiceHours?: number, nextServiceOn?: string} | null} lastService
 * @returns {{status: 'overdue' | 'dueSoon' | 'planned', remainingHours?: number, date?: string} | null}
 */
export function getNextService(lastService, {hoursMeter, today}) {
  const limits = [];
  if (lastService?.nextServiceHours !== undefined) {
    const remainingHours = lastService.nextServiceHours - hoursMeter;
    const status = getLimitStatus(remainingHours, DUE_SOON_HOUR_COUNT);
    limits.push({status, remainingHours});
  }
  if (lastService?.nextServiceOn) {
    const date = lastService.nextServiceOn;
    const dayCount = countDaysBetween(today, date);
    limits.push({status: getLimitStatus(dayCount, DUE_SOON_DAY_COUNT), date});
  }
  const [mostUrgent = null] = STATUSES_BY_URGENCY.flatMap(status =>
    limits.filter(limit => limit.status === status),
  );
  return mostUrgent;
}
