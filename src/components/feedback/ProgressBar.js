import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';

/** @param {{fraction: number, label: string}} props `fraction` is between 0 and 1. */
export function ProgressBar({fraction, label}) {
  const styles = useStyles(createStyles);
  // 0 / 0 is NaN, which a native view refuses as its accessibility value.
  const percent = Math.round(fraction * 100) || 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      backgroundColor: colors.border,
      borderRadius: radii.round,
      overflow: 'hidden',
    },
    fill: {backgroundColor: colors.link, borderRadius: radii.round, height: 8},
  });
