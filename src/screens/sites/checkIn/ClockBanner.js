import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {getProjectLabel} from '@domain/projects';
import {getClockAction} from '@domain/sites/checkIns';
import {useNow} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {clockIn} from '@redux/time/clock';
import {useRunningEntryQuery} from '@redux/time/queries';
import {TIME_ROUTES} from '@screens/time/routes';

/** Offers to end a forgotten entry, and then to start the clock on the site's project. */
export function ClockBanner({projectId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const project = useRecord('project', projectId);
  const {data: entry, isSuccess} = useRunningEntryQuery();
  const clockAction = getClockAction(project, entry, useNow());
  if (clockAction === 'needsEndTime') {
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
  return isSuccess && clockAction === 'start' ? (
    <Banner
      tone="info"
      icon="clock-outline"
      message={t('sites.briefing.clockStopped')}
      actionLabel={t('sites.briefing.clockIn', {
        project: getProjectLabel(project),
      })}
      onPress={() => dispatch(clockIn({projectId}))}
    />
  ) : null;
}
