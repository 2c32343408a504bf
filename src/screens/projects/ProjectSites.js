import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {useRecordsQuery} from '@redux/records';
import {SITE_ROUTES} from '@screens/sites/routes';
import {SiteRow} from '@screens/sites/SiteRow';

/** The project's sites, or for an active project without one, the way to add it. */
export function ProjectSites({project}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const projectId = project.id;
  const {data: sites} = useRecordsQuery({entity: 'site', projectId});
  if (!sites || (sites.length === 0 && project.status !== 'active')) {
    return null;
  }
  return (
    <RowGroup>
      {sites.map(site => (
        <SiteRow key={site.id} site={site} subtitle={t('projects.siteHint')} />
      ))}
      {sites.length === 0 && (
        <ListRow
          leading={<AccentIcon icon="map-marker-plus-outline" accent="sites" />}
          title={t('setup.steps.site')}
          subtitle={t('setup.hints.site')}
          onPress={() => navigation.navigate(SITE_ROUTES.form, {projectId})}
        />
      )}
    </RowGroup>
  );
}
