import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

const MIN_WIDTH_FOR_TRAILING_BADGES = 360;

/**
 * A title and subtitle between optional `leading` and `trailing` elements.
 * With `onPress` it is a button, and `trailing` defaults to a chevron.
 * `badges` take the place of `trailing`, or go under the text where they would crowd it.
 * `isFlush` removes its padding, for the first row of a `Card`.
 */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  badges,
  isFlush,
  ...props
}) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-right" color="muted" />;
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGES;
  const defaultEnd = badges && !isNarrow ? badges : chevron;
  const end = trailing === undefined ? defaultEnd : trailing;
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
        {badges && isNarrow ? (
          <View style={styles.badges}>{badges}</View>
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
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
      paddingTop: spacing.xs,
    },
    trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '45%'},
  });
