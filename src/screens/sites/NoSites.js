import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {useHasRole} from '@hooks/useCurrentUser';
import {SITE_ROUTES} from './routes';

/** `isActionHidden` is for a screen whose footer already adds a site. */
export function NoSites({isActionHidden}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const action = {
    variant: 'secondary',
    icon: 'plus',
    label: t('sites.add'),
    onPress: () => navigation.navigate(SITE_ROUTES.form),
  };
  return (
    <EmptyState
      icon="map-marker-radius-outline"
      accent="sites"
      title={t('sites.emptyTitle')}
      message={t(isSupervisor ? 'sites.emptyHint' : 'sites.emptyWorkerHint')}
      action={isSupervisor && !isActionHidden && action}
    />
  );
}
