import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DateStamp} from '@components/cards/DateStamp';
import {ListRow} from '@components/cards/ListRow';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {getOsloTime} from '@domain/calendar';
import {getMinutesUntil} from '@domain/time/clock';
import {formatTimeRange, getEntryDate} from '@domain/time/entries';
import {useNow} from '@hooks/useNow';
import {useStyles} from '@providers/ThemeProvider';
import {formatDuration} from '@translations/formatters';
import {TIME_ROUTES} from './routes';
import {useEntryTitle} from './timeEntryPresenter';

function EntryNote({note}) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.note}>
      <Icon name="comment-text-outline" size={18} color="muted" />
      <AppText isFlexible variant="caption" numberOfLines={3}>
        {note}
      </AppText>
    </Row>
  );
}

/** With `isDetailed` the row also shows the break and the note. */
export function EntryRow({entry, isDetailed}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const title = useEntryTitle(entry);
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
  return (
    <>
      <ListRow
        leading={<DateStamp date={getEntryDate(entry)} />}
        title={title}
        subtitle={lines.filter(Boolean).join('\n')}
        trailing={
          <>
            <AppText variant="heading">
              {formatDuration(getMinutesUntil(entry, now))}
            </AppText>
            <ReviewStatusBadge record={entry} />
          </>
        }
        onPress={() =>
          navigation.navigate(TIME_ROUTES.entry, {entryId: entry.id})
        }
      />
      {isDetailed && entry.note ? <EntryNote note={entry.note} /> : null}
    </>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    note: {
      backgroundColor: colors.input,
      borderRadius: radii.badge,
      marginBottom: spacing.md,
      padding: spacing.sm,
    },
  });
