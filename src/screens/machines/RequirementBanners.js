import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {hasRole} from '@domain/roles';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {
  getInspectionFormDestination,
  getTrainingFormDestination,
} from '@screens/certificates/routes';
import {getValidityAppearance} from '@screens/certificates/ValidityBadge';

const REQUIREMENTS = ['training', 'inspection'];

/** Returns the form for a missing certificate, or null if `user` may not add it. */
function getFormDestination(requirement, machine, user) {
  if (requirement === 'training') {
    return getTrainingFormDestination(machine, user.id);
  }
  return hasRole(user, 'supervisor')
    ? getInspectionFormDestination(machine)
    : null;
}

/**
 * Shows whether the user may operate the machine, and whether its expert inspection is valid.
 * `overview` is the data of `useMachineOverviewQuery`.
 */
export function RequirementBanners({overview}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requirements = REQUIREMENTS.filter(name => overview[name]);
  const describeRequirement = requirement => {
    const {status, certificate} = overview[requirement];
    const expiresOn = certificate?.expiresOn;
    return t(`machines.${requirement}.${status}`, {
      operatorClass: overview.machine.operatorClass,
      date: expiresOn && formatRelativeDate(expiresOn),
    });
  };

  if (REQUIREMENTS.every(name => overview[name]?.status === 'valid')) {
    return (
      <Banner
        {...getValidityAppearance('valid')}
        message={REQUIREMENTS.map(describeRequirement).join('\n')}
      />
    );
  }
  return requirements.map(requirement => {
    const {status} = overview[requirement];
    const destination =
      status === 'missing' &&
      getFormDestination(requirement, overview.machine, user);
    const actionProps = destination && {
      actionLabel: t('certificates.add'),
      onPress: () => navigation.navigate(...destination),
    };
    return (
      <Banner
        key={requirement}
        {...getValidityAppearance(status)}
        {...actionProps}
        message={describeRequirement(requirement)}
      />
    );
  });
}
