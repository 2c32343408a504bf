import {useTranslation} from 'react-i18next';
import {getValidity} from '@domain/certificates/validity';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {CERTIFICATE_ROUTES} from './routes';

/** Returns the user or machine that holds a certificate. */
export function useHolder({userId, machineId}) {
  return useRecord(machineId ? 'machine' : 'user', machineId ?? userId);
}

export function useValidityText(certificate) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const validity = getValidity(certificate, useToday());
  const date =
    validity === 'upcoming' ? certificate.issuedOn : certificate.expiresOn;
  return date
    ? t(`certificates.validityTexts.${validity}`, {
        date: formatRelativeDate(date),
      })
    : t('certificates.noExpiry');
}

function useDescription(certificate) {
  const {name, issuer, number, operatorClasses} = certificate;
  const parts = [useHolder(certificate)?.name, useValidityText(certificate)];
  return {
    title: name,
    subtitle: parts.filter(Boolean).join(' · '),
    details: [issuer, number, operatorClasses.join(', ')],
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const certificatePresenter = {
  icon: 'certificate-outline',
  accent: 'certificates',
  useDescription,
  getEditDestination: ({id}) => [CERTIFICATE_ROUTES.form, {certificateId: id}],
};
