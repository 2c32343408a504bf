import {StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

/** An icon in a full-size touch target. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  color,
  size = 26,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const createStyles = ({sizes}) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      height: sizes.touchTarget,
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
  });
