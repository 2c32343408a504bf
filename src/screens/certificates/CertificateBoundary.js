import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';

/** Calls `children` with the certificate that the route's `certificateId` names. */
export function CertificateBoundary({children}) {
  const {t} = useTranslation();
  const {certificateId} = useRoute().params;
  return (
    <RecordBoundary
      entity="certificate"
      id={certificateId}
      title={t('certificates.certificate')}>
      {children}
    </RecordBoundary>
  );
}
