import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {hasRole} from '@domain/roles';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {CERTIFICATE_ROUTES} from '@screens/certificates/routes';
import {VALIDITY_APPEARANCES} from '@screens/certificates/ValidityBadge';

/** Returns the params of the form for a missing certificate, or null if `user` may not add it. */
function getFormParams(requirement, machine, user) {
  if (requirement === 'training') {
    return {
      userId: user.id,
      fields: {operatorClasses: [machine.operatorClass]},
    };
  }
  return hasRole(user, 'supervisor')
    ? {machineId: machine.id, fields: {isInspection: true}}
    : null;
}

/**
 * Says whether the user may operate the machine, and whether its expert inspection is valid.
 * `overview` is the data of `useMachineOverviewQuery`.
 */
export function RequirementBanners({overview}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return ['training', 'inspection']
    .filter(requirement => overview[requirement])
    .map(requirement => {
      const {status, certificate} = overview[requirement];
      const expiresOn = certificate?.expiresOn;
      const formParams =
        status === 'missing' &&
        getFormParams(requirement, overview.machine, user);
      const actionProps = formParams && {
        actionLabel: t('certificates.add'),
        onPress: () => navigation.navigate(CERTIFICATE_ROUTES.form, formParams),
      };
      return (
        <Banner
          key={requirement}
          {...VALIDITY_APPEARANCES[status]}
          {...actionProps}
          message={t(`machines.${requirement}.${status}`, {
            operatorClass: overview.machine.operatorClass,
            date: expiresOn && formatRelativeDate(expiresOn),
          })}
        />
      );
    });
}
