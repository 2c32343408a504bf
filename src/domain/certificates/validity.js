import {groupBy, sortBy} from '@utils/collections';
import {countDaysBetween} from '../calendar';
import {listTitleVariants} from '../presets';
import {hasRole} from '../roles';
import {toSearchText} from '../text';

/** @typedef {import('@api/types').Schemas['Certificate']} Certificate */
/** @typedef {'upcoming' | 'valid' | 'expiring' | 'expired'} Validity */

export const EXPIRING_DAY_COUNT = 30;

const NO_EXPIRY_DATE = '9999-12-31';

export function getLastValidDate(certificate) {
  return certificate.expiresOn ?? NO_EXPIRY_DATE;
}

/**
 * A certificate is valid from its issue date through its expiry date.
 *
 * @returns {Validity}
 */
export function getValidity(certificate, today) {
  const dayCount = countDaysBetween(today, getLastValidDate(certificate));
  if (dayCount < 0) {
    return 'expired';
  }
  if (certificate.issuedOn > today) {
    return 'upcoming';
  }
  return dayCount <= EXPIRING_DAY_COUNT ? 'expiring' : 'valid';
}

/** @param {Certificate[]} certificates */
export function sortByExpiry(certificates) {
  return sortBy(certificates, getLastValidDate);
}

/**
 * Assesses a requirement by the issued one of `certificates` with the latest expiry.
 *
 * @returns {{status: 'missing' | 'valid' | 'expiring' | 'expired', certificate?: Certificate}}
 */
export function assessCertificates(certificates, today) {
  const certificate = sortByExpiry(
    certificates.filter(({issuedOn}) => issuedOn <= today),
  ).at(-1);
  return certificate
    ? {status: getValidity(certificate, today), certificate}
    : {status: 'missing'};
}

export function getHolderId({userId, machineId}) {
  return userId ?? machineId;
}

function isRenewalOf(certificate, earlier) {
  const hasSameSubject = earlier.isInspection
    ? certificate.isInspection
    : listTitleVariants(certificate.name).some(
        name => toSearchText(name) === toSearchText(earlier.name),
      );
  return (
    hasSameSubject &&
    getLastValidDate(certificate) > getLastValidDate(earlier) &&
    earlier.operatorClasses.every(operatorClass =>
      certificate.operatorClasses.includes(operatorClass),
    )
  );
}

/** Omits each certificate whose holder has a later one with the same subject. */
export function omitRenewedCertificates(certificates) {
  const certificatesByHolder = groupBy(certificates, getHolderId);
  return certificates.filter(
    certificate =>
      !certificatesByHolder
        .get(getHolderId(certificate))
        .some(other => isRenewalOf(other, certificate)),
  );
}

export function canEditCertificate(certificate, user) {
  return certificate.userId === user.id || hasRole(user, 'supervisor');
}
