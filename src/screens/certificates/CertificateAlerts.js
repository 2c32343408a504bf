import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {translatePresetTitle} from '@domain/presets';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useForegroundEffect} from '@hooks/useForegroundEffect';
import {useToday} from '@hooks/useNow';
import {scheduleCertificateAlerts} from '@redux/certificates/alerts';
import {useWatchedCertificatesQuery} from '@redux/certificates/certificateReads';

/** Keeps the notifications for 60, 30 and 7 days before each expiry scheduled. */
export function CertificateAlerts() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {data: certificates} = useWatchedCertificatesQuery({
    user: useCurrentUser(),
    today: useToday(),
  });

  useForegroundEffect(
    useCallback(() => {
      const formatAlert = ({certificate: {name, machineName}, dayCount}) =>
        t('certificates.alert', {
          name:
            translatePresetTitle(t, name) +
            (machineName ? ` (${machineName})` : ''),
          days: dayCount,
        });
      if (certificates) {
        dispatch(scheduleCertificateAlerts(certificates, formatAlert)).catch(
          error => console.warn('Scheduling certificate alerts failed', error),
        );
      }
    }, [certificates, dispatch, t]),
  );
  return null;
}
