import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {EmptyState} from '@components/feedback/EmptyState';
import {useStyles} from '@providers/ThemeProvider';
import {startApp} from '@redux/session';

/** Shown when the phone's storage cannot be opened. */
export function StartupErrorScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="database-alert-outline"
        accent="deviations"
        title={t('auth.startupFailed')}
        message={t('auth.startupFailedHint')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => dispatch(startApp()),
        }}
      />
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({screen: {backgroundColor: colors.background, flex: 1}});
