import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

const ICONS = {
  success: 'check-circle',
  info: 'information',
  danger: 'alert-circle',
};

/** Appears over the header, where neither the keyboard nor a sheet covers it. Taps pass through. */
export function Toast({message, tone}) {
  const styles = useStyles(createStyles);
  const {top} = useSafeAreaInsets();
  const color = tone === 'danger' ? 'onPrimary' : 'surface';
  return (
    <View
      role="status"
      style={[styles.toast, tone === 'danger' && styles.danger, {top}]}>
      <Icon name={ICONS[tone]} color={color} />
      <AppText variant="strong" color={color} isFlexible>
        {message}
      </AppText>
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    toast: {
      alignItems: 'center',
      backgroundColor: colors.text,
      borderRadius: radii.card,
      boxShadow: '0 6px 16px rgba(4, 11, 17, 0.25)',
      flexDirection: 'row',
      gap: spacing.md,
      left: spacing.sm,
      marginTop: spacing.xs,
      padding: spacing.lg,
      pointerEvents: 'none',
      position: 'absolute',
      right: spacing.sm,
    },
    danger: {backgroundColor: colors.destructive},
  });
