import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';

/** Calls `children` with the site that the route's `siteId` names. */
export function SiteBoundary({children}) {
  const {t} = useTranslation();
  const {siteId} = useRoute().params;
  return (
    <RecordBoundary entity="site" id={siteId} title={t('sites.site')}>
      {children}
    </RecordBoundary>
  );
}
