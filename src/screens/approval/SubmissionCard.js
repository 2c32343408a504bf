import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ReviewButtons} from '@components/buttons/ReviewButtons';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {useFormat} from '@hooks/useFormat';
import {useStyles} from '@providers/ThemeProvider';
import {useRecordsById} from '@redux/records';
import {EntryTotals} from '@screens/time/EntryTotals';
import {FlagsBanner} from '@screens/time/FlagsBanner';
import {MissingHistoryBanner} from '@screens/time/MissingHistoryBanner';
import {useTimesheet} from '@screens/time/useTimesheet';
import {listDistinct} from '@utils/collections';
import {APPROVAL_ROUTES} from './routes';

/** Lists the project numbers and kinds of absence among `entries`. */
function useEntryLabels(entries) {
  const {t} = useTranslation();
  const projects = useRecordsById(
    'project',
    entries.map(entry => entry.projectId),
  );
  const labels = entries.map(({kind, projectId}) =>
    kind === 'work' ? projects[projectId]?.number : t(`time.kinds.${kind}`),
  );
  return listDistinct(labels.filter(Boolean)).join(', ');
}

/** One user's submitted hours in `week`. It reads them itself, so that only visible cards run a query. */
export function SubmissionCard({user, week, onApprove, onReject}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatError} = useFormat();
  const styles = useStyles(createStyles);
  const {
    currentData: timesheet,
    error,
    refetch,
    isHistoryMissing,
  } = useTimesheet(user.id, week);
  const entries =
    timesheet?.entries.filter(entry => entry.status === 'submitted') ?? [];
  const labels = useEntryLabels(entries);
  const textValues = {name: user.name, number: week.number};
  const isPartial = entries.length < timesheet?.entries.length;
  return (
    <Card>
      <ListRow
        isFlush
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={isPartial ? `${labels} · ${t('approval.partial')}` : labels}
        onPress={() =>
          navigation.navigate(APPROVAL_ROUTES.employeeHours, {
            userId: user.id,
            date: week.firstDate,
          })
        }
      />
      {entries.length > 0 && (
        <>
          <EntryTotals entries={entries} />
          <FlagsBanner flags={timesheet.flags} />
          {isHistoryMissing && <MissingHistoryBanner />}
          <ReviewButtons
            isCompact
            onReject={() => onReject(entries, textValues)}
            onApprove={() => onApprove(entries, textValues)}
          />
        </>
      )}
      {entries.length === 0 && !error && <View style={styles.placeholder} />}
      {error && (
        <Banner
          tone="warning"
          message={formatError(error)}
          actionLabel={t('common.retry')}
          onPress={refetch}
        />
      )}
    </Card>
  );
}

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    // As high as the totals and buttons, to avoid a layout shift when they load.
    placeholder: {
      backgroundColor: colors.neutralTint,
      borderRadius: radii.input,
      height: 110,
    },
  });
