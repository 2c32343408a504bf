import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

/**
 * A tinted message. With `onPress` the whole banner is a button that ends in `actionLabel`.
 *
 * @param {{tone: import('@constants/theme').Tone, message: string, icon?: string, actionLabel?: string, onPress?: () => void}} props
 */
export function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  ...props
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  useAnnouncement(props.role === 'alert' && message);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.banner, {backgroundColor: colors[`${tone}Tint`]}]}
      {...props}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={tone}>
          {message}
        </AppText>
        {actionLabel ? (
          <View style={styles.action}>
            <AppText variant="label" color={tone}>
              {actionLabel}
            </AppText>
          </View>
        ) : null}
      </View>
    </Container>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    banner: {
      alignItems: 'center',
      borderRadius: radii.input,
      flexDirection: 'row',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      padding: spacing.md,
    },
    // The action is beside a short message, and under a long one.
    texts: {
      alignItems: 'center',
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      justifyContent: 'space-between',
    },
    action: {
      backgroundColor: colors.surface,
      borderRadius: radii.badge,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
    },
  });
