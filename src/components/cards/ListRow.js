import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/**
 * A title and subtitle between optional `leading` and `trailing` icons or buttons.
 * With `onPress` it is a button, and ends in a chevron unless it has `trailing`, `value` or `badges`.
 * A `value`, such as an amount, and `badges` are at the end, or under the text where they would
 * crowd it. `isFlush` removes its padding, for the first row of a `Card`.
 */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  value,
  badges,
  isFlush,
  ...props
}) {
  const {isNarrow, isTextLarge} = useTheme();
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  const endValue = !isTextLarge && value;
  const endBadges = !isNarrow && badges;
  const hasChevron =
    props.onPress && trailing === undefined && !endValue && !badges;
  return (
    <Container style={[styles.row, isFlush && styles.flush]} {...props}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={4}>
            {subtitle}
          </AppText>
        ) : null}
        {isTextLarge && value}
        {isNarrow && badges ? (
          <View style={styles.badges}>{badges}</View>
        ) : null}
      </View>
      {endValue || endBadges ? (
        <View style={styles.end}>
          {endValue}
          {endBadges}
        </View>
      ) : null}
      {trailing}
      {hasChevron && !isTextLarge ? (
        <Icon name="chevron-right" color="muted" />
      ) : null}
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
    end: {alignItems: 'flex-end', gap: 2, maxWidth: '45%'},
  });
