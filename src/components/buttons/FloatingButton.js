import {StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Button} from './Button';

/** The primary action of a list on a tab. A stack screen uses its footer instead. */
export function FloatingButton(props) {
  const styles = useStyles(createStyles);
  return <Button icon="plus" style={styles.button} {...props} />;
}

const createStyles = ({radii, spacing}) =>
  StyleSheet.create({
    button: {
      borderRadius: radii.round,
      bottom: spacing.lg,
      boxShadow: '0 6px 16px rgba(0, 110, 194, 0.35)',
      paddingHorizontal: spacing.xl,
      position: 'absolute',
      right: spacing.lg,
    },
  });
