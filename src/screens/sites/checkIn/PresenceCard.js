import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {toTimestamp} from '@domain/calendar';
import {isOverlong} from '@domain/sites/checkIns';
import {useHasRole} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {
  useClockOutQuery,
  useOpenCheckInQuery,
  useOpenStaysQuery,
} from '@redux/sites/queries';
import {useRunningEntryQuery} from '@redux/time/queries';
import {SITE_ROUTES} from '../routes';
import {CheckOutButton} from './CheckOutButton';

/** Returns why the user has probably left the site, or null. */
function useCheckOutReason(checkIn) {
  const now = useNow();
  const {data: runningEntry} = useRunningEntryQuery();
  const {data: clockOut} = useClockOutQuery(checkIn);
  if (isOverlong(checkIn, now)) {
    return 'overlong';
  }
  const hasClockedOut = clockOut && toTimestamp(clockOut) <= now;
  return hasClockedOut && !runningEntry ? 'clockedOut' : null;
}

function HeadcountButton({siteId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: stays} = useOpenStaysQuery(siteId);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="account-group-outline"
      label={t('sites.now.headcount', {headcount: stays?.length})}
      onPress={() => navigation.navigate(SITE_ROUTES.detail, {siteId})}
    />
  );
}

function OpenCheckInCard({checkIn, hasCheckOut}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormat();
  const site = useRecord('site', checkIn.siteId);
  const reason = useCheckOutReason(checkIn);
  const isSupervisor = useHasRole('supervisor');
  return (
    <Card>
      <ListRow
        isFlush
        leading={<AccentIcon icon="map-marker-check-outline" accent="sites" />}
        title={site?.name ?? t('sites.site')}
        subtitle={t('sites.checkIn.since', {
          time: formatRelativeDateTime(checkIn.inAt),
        })}
        badges={
          checkIn.syncState === 'synced' ? undefined : (
            <SyncStateBadge record={checkIn} />
          )
        }
        onPress={() =>
          navigation.navigate(SITE_ROUTES.briefing, {checkInId: checkIn.id})
        }
      />
      {reason && (
        <Banner
          tone="warning"
          message={t(`sites.checkOut.reasons.${reason}`)}
        />
      )}
      {(reason || hasCheckOut) && (
        <CheckOutButton
          isCompact
          checkIn={checkIn}
          variant={reason ? 'primary' : 'secondary'}
        />
      )}
      {isSupervisor && <HeadcountButton siteId={checkIn.siteId} />}
    </Card>
  );
}

/** The site on which the user is checked in. It offers check-out after a clock-out, or with `hasCheckOut`. */
export function PresenceCard({hasCheckOut}) {
  const {data: checkIn} = useOpenCheckInQuery();
  return checkIn ? (
    <OpenCheckInCard checkIn={checkIn} hasCheckOut={hasCheckOut} />
  ) : null;
}
