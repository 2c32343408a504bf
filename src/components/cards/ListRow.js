import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/**
 * A title and subtitle between optional `leading` and `trailing` elements.
 * With `onPress` it is a button, and `trailing` defaults to a chevron.
 * `isFlush` removes its padding, for the first row of a `Card`.
 */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isFlush,
  ...props
}) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-right" color="muted" />;
  const end = trailing === undefined ? chevron : trailing;
  return (
    <Container style={[styles.row, isFlush && styles.flush]} {...props}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {end ? <View style={styles.trailing}>{end}</View> : null}
    </Container>
  );
}

const createStyles = ({sizes, spacing}) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      minHeight: sizes.primaryAction,
      paddingVertical: 10,
    },
    flush: {minHeight: sizes.touchTarget, paddingVertical: 0},
    texts: {flex: 1},
    trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '45%'},
  });
