import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@components/buttons/IconButton';
import {AppText} from '@components/text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import {useNotificationsQuery} from '@redux/notifications/notifications';
import {NOTIFICATION_ROUTES} from './routes';

const MAX_DISPLAYED_COUNT = 9;

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {data: notifications = []} = useNotificationsQuery();
  const count = notifications.filter(({isRead}) => !isRead).length;
  return (
    <IconButton
      icon="bell-outline"
      label={
        count > 0 ? t('notifications.bell', {count}) : t('notifications.title')
      }
      onPress={() => navigation.navigate(NOTIFICATION_ROUTES.list)}>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      backgroundColor: colors.destructive,
      borderColor: colors.surface,
      borderRadius: radii.round,
      borderWidth: 1,
      minWidth: 22,
      paddingHorizontal: spacing.xs,
      position: 'absolute',
      right: 2,
      top: 2,
    },
  });
