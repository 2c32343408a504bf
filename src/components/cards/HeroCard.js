import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Gradient} from '../layout/Gradient';

/** The blue card for a screen's main figure. Its text uses the colour `onPrimary`. */
export function HeroCard({children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <Gradient />
      {children}
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.primary,
      borderRadius: radii.card,
      overflow: 'hidden',
      padding: spacing.lg,
    },
  });
