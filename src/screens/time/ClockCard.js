import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Touchable} from '@components/buttons/Touchable';
import {HeroCard} from '@components/cards/HeroCard';
import {Banner} from '@components/feedback/Banner';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {getOsloTime} from '@domain/calendar';
import {getProjectLabel} from '@domain/projects';
import {joinTexts} from '@domain/text';
import {isLongShift} from '@domain/time/clock';
import {useNow} from '@hooks/useNow';
import {useStyles} from '@providers/ThemeProvider';
import {useRecord} from '@redux/records';
import {setOnBreak} from '@redux/time/clock';
import {useRecentProjectsQuery} from '@redux/time/queries';
import {RunningTime} from './RunningTime';
import {TodayTotals} from './TodayTotals';
import {useClockControls} from './useClockControls';

function ClockState({entry}) {
  const {t} = useTranslation();
  if (!entry) {
    return (
      <View>
        <AppText variant="strong" color="onPrimary">
          {t('time.notClockedIn')}
        </AppText>
        <AppText variant="display" color="onPrimary">
          0:00
        </AppText>
      </View>
    );
  }
  const {breakStartedAt, start} = entry;
  return (
    <View>
      <Row gap="xs">
        <Icon
          name="circle"
          size={10}
          color={breakStartedAt ? 'brand' : 'heroLive'}
        />
        <AppText variant="strong" color="onPrimary">
          {t(breakStartedAt ? 'time.onBreakSince' : 'time.clockedInAt', {
            time: getOsloTime(breakStartedAt ?? start),
          })}
        </AppText>
      </Row>
      <RunningTime entry={entry} />
    </View>
  );
}

/** The running entry's project, or the one that clocking in will suggest. */
function WorkLine({entry, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const lastUsed = useRecentProjectsQuery().data?.[0];
  const project = useRecord(
    'project',
    entry ? entry.projectId : lastUsed?.project.id,
  );
  const job = useRecord('job', entry ? entry.jobId : lastUsed?.job?.id);
  const label =
    joinTexts([getProjectLabel(project), job?.title]) ||
    t('time.chooseProject');
  return (
    <Touchable
      aria-label={`${t('time.switchProject')}: ${label}`}
      onPress={onPress}
      style={styles.workLine}>
      <Icon name="briefcase-outline" size={20} color="onPrimary" />
      <AppText color="onPrimary" numberOfLines={2} isFlexible>
        {label}
      </AppText>
      <Icon name="swap-horizontal" color="onPrimary" />
    </Touchable>
  );
}

export function ClockCard() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const now = useNow();
  const {
    runningEntry: entry,
    sheet,
    openClockIn,
    openProjectSwitch,
    stopClock,
  } = useClockControls();
  const isOnBreak = Boolean(entry?.breakStartedAt);
  return (
    <>
      {entry && isLongShift(entry, now) && (
        <Banner tone="warning" message={t('time.longShift')} />
      )}
      <HeroCard>
        <Row wraps gap="none" style={styles.figures}>
          <ClockState entry={entry} />
          <TodayTotals />
        </Row>
        <WorkLine
          entry={entry}
          onPress={entry ? openProjectSwitch : openClockIn}
        />
        {entry ? (
          <Row wraps>
            <Button
              isFlexible
              variant="heroSecondary"
              icon={isOnBreak ? 'play' : 'coffee-outline'}
              label={t(isOnBreak ? 'time.endBreak' : 'time.break')}
              onPress={() => dispatch(setOnBreak(!isOnBreak))}
            />
            <Button
              isFlexible
              variant="hero"
              icon="stop"
              label={t('time.clockOut')}
              onPress={stopClock}
              style={styles.clockOut}
            />
          </Row>
        ) : (
          <Button
            variant="hero"
            icon="play"
            label={t('time.clockIn')}
            onPress={openClockIn}
          />
        )}
      </HeroCard>
      {sheet}
    </>
  );
}

const createStyles = ({sizes, spacing}) =>
  StyleSheet.create({
    figures: {justifyContent: 'space-between'},
    workLine: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.sm,
    },
    clockOut: {flexGrow: 6},
  });
