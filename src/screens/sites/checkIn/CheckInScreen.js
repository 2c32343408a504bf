import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {IconButton} from '@components/buttons/IconButton';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {getProximity} from '@domain/sites/proximity';
import {useHasRole} from '@hooks/useCurrentUser';
import {readPosition} from '@redux/position';
import {useActiveSitesQuery} from '@redux/sites/queries';
import {SITE_ROUTES} from '../routes';
import {ScanButton} from '../ScanButton';
import {usePermission} from '../usePermission';
import {CheckInSheet} from './CheckInSheet';
import {NearbySites} from './NearbySites';
import {OutOfRangeSheet} from './OutOfRangeSheet';

/** `position` is undefined until the first attempt ends, and null if that gave no fix. */
function useLocation() {
  const dispatch = useDispatch();
  const isAllowed = usePermission('location');
  const [state, setState] = useState({isLocating: true});
  const refreshPosition = useCallback(async () => {
    setState(current => ({...current, isLocating: true}));
    const position = await dispatch(readPosition());
    setState({position, isLocating: false});
    return position;
  }, [dispatch]);

  useEffect(() => {
    if (isAllowed) {
      refreshPosition();
    }
  }, [isAllowed, refreshPosition]);
  return {...state, isDenied: isAllowed === false, refreshPosition};
}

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
  const leaveOutOfRangeSheet = choice => {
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
        <OutOfRangeSheet arrival={arrival} onClosed={leaveOutOfRangeSheet} />
      )}
    </Screen>
  );
}
