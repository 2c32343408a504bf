import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row} from '@components/layout/Stack';
import {useHasRole} from '@hooks/useCurrentUser';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {useRecord} from '@redux/records';
import {SITE_ROUTES} from '../routes';
import {ArrivalCard} from './ArrivalCard';
import {BriefingSections} from './BriefingSections';
import {CheckInSyncBanner} from './CheckInSyncBanner';
import {CheckOutButton} from './CheckOutButton';
import {ClockBanner} from './ClockBanner';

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
              isFlexible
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
        {site && !checkIn.outAt && <ClockBanner projectId={site.projectId} />}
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
