import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Touchable} from '@components/buttons/Touchable';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {getOsloDate, getOsloTime} from '@domain/calendar';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {ROUTES} from '@navigation/routes';
import {useStyles} from '@providers/ThemeProvider';
import {useSyncOverviewQuery} from '@redux/outbox';
import {selectSyncStatus} from '@redux/syncSlice';

function getAppearance({failedItems, pendingItems}, {isOnline, error}) {
  if (failedItems.length > 0) {
    return {tone: 'danger', icon: 'cloud-alert-outline'};
  }
  if (!isOnline || error) {
    return {tone: 'warning', icon: 'cloud-off-outline'};
  }
  return pendingItems.length > 0
    ? {tone: 'warning', icon: 'cloud-upload-outline'}
    : {tone: 'success', icon: 'cloud-check-outline'};
}

/** The number of unsynced records and the time of the last sync. It opens the Sync screen. */
export function SyncBadge() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {formatDate, formatRelativeDateTime} = useFormat();
  const today = useToday();
  const status = useSelector(selectSyncStatus);
  const {data: overview} = useSyncOverviewQuery();
  if (!overview) {
    return null;
  }
  const {lastSyncedAt, pendingItems, failedItems} = overview;
  const count = pendingItems.length + failedItems.length;
  const date = getOsloDate(lastSyncedAt);
  const shortTime =
    date === today ? getOsloTime(lastSyncedAt) : formatDate(date, 'short');
  const description = [
    count > 0 ? t('sync.unsentCount', {count}) : t('sync.allSent'),
    t('sync.lastSynced', {time: formatRelativeDateTime(lastSyncedAt)}),
  ];
  return (
    <Touchable
      aria-label={description.join('. ')}
      onPress={() => navigation.navigate(ROUTES.sync)}
      style={styles.button}>
      <StatusBadge
        {...getAppearance(overview, status)}
        label={count > 0 ? `${count} · ${shortTime}` : shortTime}
      />
    </Touchable>
  );
}

const createStyles = ({sizes, spacing}) =>
  StyleSheet.create({
    button: {
      justifyContent: 'center',
      maxWidth: '40%',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
    },
  });
