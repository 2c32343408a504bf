import {useNavigation} from '@react-navigation/native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {joinTexts} from '@domain/text';
import {useRecord} from '@redux/records';
import {SITE_ROUTES} from './routes';

/** Opens the supervisor's site screen, unless `onPress` is given. Other props go to `ListRow`. */
export function SiteRow({site, ...rowProps}) {
  const navigation = useNavigation();
  const project = useRecord('project', site.projectId);
  return (
    <ListRow
      leading={<AccentIcon icon="map-marker-outline" accent="sites" />}
      title={site.name}
      subtitle={joinTexts([project?.number, site.address || project?.name])}
      onPress={() => navigation.navigate(SITE_ROUTES.detail, {siteId: site.id})}
      {...rowProps}
    />
  );
}
