import {useTranslation} from 'react-i18next';
import {HeroCard} from '@components/cards/HeroCard';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {getProjectLabel} from '@domain/projects';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {useRunningEntryQuery} from '@redux/time/queries';

/** Where and when the user checked in, and what their clock is running on. */
export function ArrivalCard({checkIn: {inAt, outAt}, site}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const {data: runningEntry} = useRunningEntryQuery();
  const project = useRecord('project', runningEntry?.projectId);
  return (
    <HeroCard>
      <Stack gap="sm">
        <Row>
          <Icon name={outAt ? 'logout' : 'check-circle'} color="heroLive" />
          <AppText variant="strong" color="onPrimary">
            {t(outAt ? 'sites.checkOut.at' : 'sites.checkIn.since', {
              time: formatRelativeDateTime(outAt ?? inAt),
            })}
          </AppText>
        </Row>
        <AppText variant="figure" color="onPrimary" numberOfLines={3}>
          {site?.name ?? t('sites.site')}
        </AppText>
        <Row>
          <Icon name="clock-outline" color="onPrimary" />
          <AppText color="onPrimary">
            {runningEntry
              ? t('sites.briefing.clockRunning', {
                  project: getProjectLabel(project),
                })
              : t('time.notClockedIn')}
          </AppText>
        </Row>
      </Stack>
    </HeroCard>
  );
}
