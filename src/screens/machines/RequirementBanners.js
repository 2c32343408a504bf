import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {useFormat} from '@hooks/useFormat';
import {VALIDITY_APPEARANCES} from '@screens/certificates/ValidityBadge';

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
          {...VALIDITY_APPEARANCES[status]}
          message={t(`machines.${requirement}.${status}`, {
            operatorClass: overview.machine.operatorClass,
            date: expiresOn && formatRelativeDate(expiresOn),
          })}
        />
      );
    });
}
