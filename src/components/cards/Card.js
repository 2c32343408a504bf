import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';

/** A bordered surface with padding and gaps. It is a button if `onPress` is given. */
export function Card({style, ...props}) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      gap: spacing.md,
      padding: 14,
    },
  });
