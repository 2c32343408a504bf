import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {countDaysBetween} from '@domain/calendar';
import {getValidity} from '@domain/certificates/validity';
import {useToday} from '@hooks/useNow';

export const VALIDITY_APPEARANCES = {
  upcoming: {tone: 'neutral', icon: 'calendar-clock-outline'},
  valid: {tone: 'success', icon: 'check-decagram-outline'},
  expiring: {tone: 'warning', icon: 'clock-alert-outline'},
  expired: {tone: 'danger', icon: 'alert-decagram-outline'},
  missing: {tone: 'danger', icon: 'alert-decagram-outline'},
};

export function ValidityBadge({certificate}) {
  const {t} = useTranslation();
  const today = useToday();
  const validity = getValidity(certificate, today);
  const formatDaysLeft = count =>
    count === 0
      ? t('certificates.lastDay')
      : t('certificates.dayCount', {count});
  const label =
    validity === 'expiring'
      ? formatDaysLeft(countDaysBetween(today, certificate.expiresOn))
      : t(`certificates.validities.${validity}`);
  return <StatusBadge {...VALIDITY_APPEARANCES[validity]} label={label} />;
}
