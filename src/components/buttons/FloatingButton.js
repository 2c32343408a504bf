import {StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {MaxFontScaleContext} from '../text/AppText';
import {Button} from './Button';

// A larger label would wrap, and the button would cover the last row of the list.
const MAX_FONT_SCALE = 1.3;

/** The primary action of a list on a tab. A stack screen uses its footer instead. */
export function FloatingButton(props) {
  const styles = useStyles(createStyles);
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Button icon="plus" style={styles.button} {...props} />
    </MaxFontScaleContext>
  );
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
