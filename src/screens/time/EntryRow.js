import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {DateStamp} from '@components/cards/DateStamp';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {getOsloTime} from '@domain/calendar';
import {joinTexts} from '@domain/text';
import {getMinutesUntil} from '@domain/time/clock';
import {formatTimeRange, getEntryDate} from '@domain/time/entries';
import {useNow} from '@hooks/useNow';
import {useStyles} from '@providers/ThemeProvider';
import {formatDuration} from '@translations/formatters';
import {TIME_ROUTES} from './routes';
import {useEntryTitle} from './timeEntryPresenter';

function describeTimes(t, entry, isDetailed) {
  const times = entry.end
    ? formatTimeRange(entry)
    : t('time.since', {time: getOsloTime(entry.start)});
  const lines = [
    isDetailed && entry.breakMin > 0
      ? t('time.withBreak', {times, duration: formatDuration(entry.breakMin)})
      : times,
    entry.overtimeMin > 0 &&
      t('time.overtimeLength', {duration: formatDuration(entry.overtimeMin)}),
  ];
  return joinTexts(lines, '\n');
}

/** With `isDetailed` it also shows the break and the note. The badge wraps, so that no time is cut off. */
export function EntryRow({entry, isDetailed}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const now = useNow();
  const title = useEntryTitle(entry);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(TIME_ROUTES.entry, {entryId: entry.id})
      }
      style={styles.row}>
      <DateStamp date={getEntryDate(entry)} />
      <Stack isFlexible gap="none">
        <SplitRow>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="heading">
            {formatDuration(getMinutesUntil(entry, now))}
          </AppText>
        </SplitRow>
        <Row wraps gap="xs" style={styles.details}>
          <AppText variant="caption" color="muted">
            {describeTimes(t, entry, isDetailed)}
          </AppText>
          <ReviewStatusBadge record={entry} />
        </Row>
        {isDetailed && entry.note ? (
          <Stack style={styles.note}>
            <AppText variant="caption" numberOfLines={3}>
              {entry.note}
            </AppText>
          </Stack>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    row: {
      alignItems: 'flex-start',
      flexDirection: 'row',
      gap: spacing.md,
      paddingVertical: 10,
    },
    details: {justifyContent: 'space-between', marginTop: 2},
    note: {
      backgroundColor: colors.input,
      borderRadius: radii.badge,
      marginTop: spacing.sm,
      padding: spacing.sm,
    },
  });
