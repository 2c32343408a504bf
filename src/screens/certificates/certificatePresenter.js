import {joinTexts} from '@domain/text';
import {CERTIFICATE_ROUTES} from './routes';
import {useHolder} from './useHolder';
import {useValidityText} from './useValidityText';

function useDescription(certificate) {
  const {name, issuer, number, operatorClasses} = certificate;
  const parts = [useHolder(certificate)?.name, useValidityText(certificate)];
  return {
    title: name,
    subtitle: joinTexts(parts),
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
