import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {countDaysBetween} from '@domain/calendar';
import {VALIDITY_TONES} from '@domain/certificates/descriptions';
import {getValidity} from '@domain/certificates/validity';
import {useToday} from '@hooks/useNow';

const VALIDITY_ICONS = {
  upcoming: 'calendar-clock-outline',
  valid: 'check-decagram-outline',
  expiring: 'clock-alert-outline',
  expired: 'alert-decagram-outline',
  missing: 'alert-decagram-outline',
};

export function getValidityAppearance(validity) {
  return {tone: VALIDITY_TONES[validity], icon: VALIDITY_ICONS[validity]};
}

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
  return <StatusBadge {...getValidityAppearance(validity)} label={label} />;
}
