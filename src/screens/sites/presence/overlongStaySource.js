import {useTranslation} from 'react-i18next';
import {hasRole} from '@domain/roles';
import {listSitesWithOverlongStays} from '@redux/sites/siteReads';
import {SiteRow} from '../SiteRow';

function OverlongStayRow({item: site}) {
  const {t} = useTranslation();
  return (
    <SiteRow
      site={site}
      subtitle={t('sites.now.overlongCount', {count: site.overlongCount})}
    />
  );
}

/** @type {import('@navigation/features').AttentionSource} */
export const overlongStaySource = {
  name: 'overlongStays',
  entities: ['checkIn', 'site'],
  listItems: async ({reader, services}, {user}) =>
    hasRole(user, 'supervisor')
      ? listSitesWithOverlongStays(reader, services.clock.now())
      : [],
  Row: OverlongStayRow,
};
