import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {useFormat} from '@hooks/useFormat';

const APPEARANCES = {
  valid: {tone: 'success', icon: 'check-decagram-outline'},
  expiring: {tone: 'warning', icon: 'clock-alert-outline'},
  expired: {tone: 'danger', icon: 'alert-decagram-outline'},
  missing: {tone: 'danger', icon: 'alert-decagram-outline'},
};

/**
 * Says whether the user may operate the machine, and whether its expert inspection is valid.
 * `overview` is the data of `useMachineOverviewQuery`.
 */
export function RequirementBanners({overview}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  return ['training', 'inspection']
    .filter(requirement => overview[requirement])
    .map(requirement => {
      const {status, certificate} = overview[requirement];
      const expiresOn = certificate?.expiresOn;
      return (
        <Banner
          key={requirement}
          {...APPEARANCES[status]}
          message={t(`machines.${requirement}.${status}`, {
            operatorClass: overview.machine.operatorClass,
            date: expiresOn && formatRelativeDate(expiresOn),
          })}
        />
      );
    });
}
