import {getValidity} from './validity';

/** @type {Record<import('./validity').Validity | 'missing', import('@constants/theme').Tone>} */
export const VALIDITY_TONES = {
  upcoming: 'neutral',
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  missing: 'danger',
};

/** Returns a text such as `Valid until 3 May`, with its date formatted by `formatDate`. */
export function describeValidity(t, certificate, {today, formatDate}) {
  const validity = getValidity(certificate, today);
  const date =
    validity === 'upcoming' ? certificate.issuedOn : certificate.expiresOn;
  return date
    ? t(`certificates.validityTexts.${validity}`, {date: formatDate(date)})
    : t('certificates.noExpiry');
}
