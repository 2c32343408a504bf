import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {getProximity} from '@domain/sites/proximity';
import {useHasRole} from '@hooks/useCurrentUser';
import {useActiveSitesQuery} from '@redux/sites/queries';
import {SITE_ROUTES} from '../routes';
import {ScanButton} from '../ScanButton';
import {CheckInSheet} from './CheckInSheet';
import {NearbySites} from './NearbySites';
import {OutOfRangeSheet} from './OutOfRangeSheet';
import {useLocation} from './useLocation';

export function CheckInScreen({navigation}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const sitesQuery = useActiveSitesQuery();
  const location = useLocation();
  const [arrival, setArrival] = useState(null);
  const isInside =
    arrival && getProximity(arrival.site, arrival.position).range === 'inside';

  // The list may have been open for a long time, so the check-in uses a new position.
  const chooseSite = async site => {
    const position = await location.refreshPosition();
    if (position && navigation.isFocused()) {
      setArrival({site, method: 'gps', position});
    }
  };
  const closeOutOfRangeSheet = choice => {
    setArrival(null);
    if (choice === 'retry') {
      chooseSite(arrival.site);
    } else if (choice === 'scan') {
      navigation.navigate(SITE_ROUTES.scan);
    }
  };
  return (
    <Screen
      title={t('sites.checkIn.title')}
      actions={
        isSupervisor && (
          <IconButton
            icon="account-group-outline"
            label={t('sites.title')}
            onPress={() => navigation.navigate(SITE_ROUTES.list)}
          />
        )
      }
      footer={<ScanButton />}>
      <QueryBoundary query={sitesQuery}>
        {sites => (
          <NearbySites
            sites={sites}
            location={location}
            onChoose={chooseSite}
          />
        )}
      </QueryBoundary>
      {isInside && (
        <CheckInSheet arrival={arrival} onDismissed={() => setArrival(null)} />
      )}
      {arrival && !isInside && (
        <OutOfRangeSheet arrival={arrival} onClosed={closeOutOfRangeSheet} />
      )}
    </Screen>
  );
}
