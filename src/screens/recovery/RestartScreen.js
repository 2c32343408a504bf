import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {AppText} from '@components/text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import {shareUnsyncedItems, useSyncOverviewQuery} from '@redux/outbox';
import {localApi, remoteApi} from '@redux/queries';
import {selectSession} from '@redux/sessionSlice';

/** It displays no record, since one may be the cause of the error. */
export function RestartScreen({errorText, onRestart}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const {user} = useSelector(selectSession);
  const {data} = useSyncOverviewQuery(undefined, {skip: !user});
  const unsentCount = data
    ? data.pendingItems.length + data.failedItems.length
    : 0;

  const restartApp = () => {
    dispatch(localApi.util.resetApiState());
    dispatch(remoteApi.util.resetApiState());
    onRestart();
  };
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="wrench-outline"
          accent="machines"
          title={t('recovery.title')}
          message={t('recovery.message')}
        />
        <AppText
          selectable
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={4}>
          {t('recovery.details', {errorText})}
        </AppText>
        {unsentCount > 0 && (
          <Button
            variant="text"
            label={t('sync.shareUnsent')}
            onPress={() => dispatch(shareUnsyncedItems())}
          />
        )}
        <Button
          icon="restart"
          label={t('recovery.restart')}
          onPress={restartApp}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    screen: {backgroundColor: colors.background, flex: 1},
    content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  });
