import {sortBy} from '@utils/collections';
import {
  addDays,
  addMinutes,
  getOsloDate,
  toInstant,
  toTimestamp,
} from '../calendar';

export const ALERT_ID_PREFIX = 'certificate';

const ALERT_DAY_COUNTS = [60, 30, 7];
const ALERT_TIME = '08:00';
// iOS keeps 64 pending notifications for the whole app.
const MAX_SCHEDULED_COUNT = 50;

/**
 * @typedef {object} Alert
 * @property {string} id It includes the alert's date, so a new expiry date gives new ids.
 * @property {string} instant
 * @property {number} dayCount The days that are left when it fires.
 * @property {import('./validity').Certificate} certificate
 */

function getAlertInstant(date, now) {
  const instant = toInstant(date, ALERT_TIME);
  return toTimestamp(instant) > now ? instant : addMinutes(now, 1);
}

/**
 * Returns the nearest alerts from today on, earliest first. One whose time today has passed
 * fires a minute from `now`.
 *
 * @param {Record<string, string>} plannedInstants By alert id. An alert keeps the instant
 *   that it was given before, so that it fires only once.
 * @returns {Alert[]}
 */
export function listAlerts(certificates, now, plannedInstants) {
  const today = getOsloDate(now);
  const alerts = certificates
    .filter(certificate => certificate.expiresOn)
    .flatMap(certificate =>
      ALERT_DAY_COUNTS.map(dayCount => ({
        certificate,
        dayCount,
        date: addDays(certificate.expiresOn, -dayCount),
      })),
    )
    .filter(({date}) => date >= today);
  return sortBy(alerts, ({date}) => date)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({certificate, dayCount, date}) => {
      const id = `${ALERT_ID_PREFIX}/${certificate.id}/${date}`;
      const instant = plannedInstants[id] ?? getAlertInstant(date, now);
      return {id, instant, dayCount, certificate};
    });
}
