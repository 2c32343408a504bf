import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row} from '@components/layout/Stack';
import {isLongShift} from '@domain/time/clock';
import {useHasRole} from '@hooks/useCurrentUser';
import {useNow} from '@hooks/useNow';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {useRecord} from '@redux/records';
import {useRunningEntryQuery} from '@redux/time/queries';
import {TIME_ROUTES} from '@screens/time/routes';
import {SITE_ROUTES} from '../routes';
import {ArrivalCard} from './ArrivalCard';
import {BriefingSections} from './BriefingSections';
import {CheckInSyncBanner} from './CheckInSyncBanner';
import {CheckOutButton} from './CheckOutButton';

function ForgottenClockBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {data: entry} = useRunningEntryQuery();
  if (!entry || !isLongShift(entry, now)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      message={t('sites.briefing.forgottenClock')}
      actionLabel={t('sites.briefing.enterEndTime')}
      onPress={() =>
        navigation.navigate(TIME_ROUTES.entry, {
          entryId: entry.id,
          endTimeReason: 'longShift',
        })
      }
    />
  );
}

function Briefing({checkIn}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const refreshControl = usePullToRefresh();
  const site = useRecord('site', checkIn.siteId);
  const openHome = () =>
    navigation.navigate(...getTabDestination(TAB_ROUTES.home));
  return (
    <Screen
      title={t('sites.briefing.title')}
      actions={
        isSupervisor && (
          <IconButton
            icon="account-group-outline"
            label={t('sites.tabs.now')}
            onPress={() =>
              navigation.navigate(SITE_ROUTES.detail, {siteId: checkIn.siteId})
            }
          />
        )
      }
      footer={
        <Row wraps>
          {!checkIn.outAt && (
            <CheckOutButton
              checkIn={checkIn}
              variant="secondary"
              onCheckedOut={openHome}
            />
          )}
          <Button
            isFlexible
            icon="check"
            label={t('common.done')}
            onPress={openHome}
          />
        </Row>
      }>
      <ScrollBody refreshControl={refreshControl}>
        <ArrivalCard checkIn={checkIn} site={site} />
        <CheckInSyncBanner checkIn={checkIn} />
        <ForgottenClockBanner />
        {site && <BriefingSections projectId={site.projectId} />}
      </ScrollBody>
    </Screen>
  );
}

/** The result of a check-in: what applies on this site today. */
export function BriefingScreen({route}) {
  const {t} = useTranslation();
  return (
    <RecordBoundary
      entity="checkIn"
      id={route.params.checkInId}
      title={t('sites.briefing.title')}>
      {checkIn => <Briefing checkIn={checkIn} />}
    </RecordBoundary>
  );
}
