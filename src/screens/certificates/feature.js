import {ALERT_ID_PREFIX} from '@domain/certificates/alerts';
import {certificateAttentionSources} from './attentionSources';
import {CertificateAlerts} from './CertificateAlerts';
import {CertificateFormScreen} from './CertificateFormScreen';
import {certificatePresenter} from './certificatePresenter';
import {CertificateScreen} from './CertificateScreen';
import {CertificatesScreen} from './CertificatesScreen';
import {PresentationScreen} from './PresentationScreen';
import {CERTIFICATE_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const certificatesFeature = {
  screens: {
    [CERTIFICATE_ROUTES.list]: CertificatesScreen,
    [CERTIFICATE_ROUTES.detail]: CertificateScreen,
    [CERTIFICATE_ROUTES.form]: CertificateFormScreen,
    [CERTIFICATE_ROUTES.presentation]: PresentationScreen,
  },
  tiles: [
    {
      labelKey: 'certificates.title',
      icon: 'certificate-outline',
      accent: 'certificates',
      destination: [CERTIFICATE_ROUTES.list],
      section: 'modules',
      isOnHome: true,
    },
  ],
  attentionSources: certificateAttentionSources,
  recordPresenters: {certificate: certificatePresenter},
  backgroundTasks: [CertificateAlerts],
  notificationRoutes: {
    [ALERT_ID_PREFIX]: certificateId => [
      CERTIFICATE_ROUTES.detail,
      {certificateId},
    ],
  },
};
