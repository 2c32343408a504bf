import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** @param {{tone: import('@constants/theme').Tone, label: string, icon?: string}} props */
export function StatusBadge({tone, label, icon}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({radii, spacing}) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      borderRadius: radii.badge,
      flexDirection: 'row',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
    },
  });
