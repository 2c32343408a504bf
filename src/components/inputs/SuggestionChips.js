import {ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

/**
 * Texts that one tap enters instead of typing, in a line that scrolls sideways.
 * With `isFullBleed` the line extends through the padding of a screen to its edges.
 *
 * @param {{suggestions: string[], onSelect: (suggestion: string) => void, isFullBleed?: boolean}} props
 */
export function SuggestionChips({suggestions, onSelect, isFullBleed}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, isFullBleed && styles.fullBleed]}
      contentContainerStyle={[styles.chips, isFullBleed && styles.inset]}>
      {suggestions.map(suggestion => (
        <Touchable
          key={suggestion}
          onPress={() => onSelect(suggestion)}
          style={styles.chip}>
          <AppText variant="captionStrong" color="info">
            {suggestion}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    scrollView: {flexGrow: 0},
    fullBleed: {marginHorizontal: -spacing.lg},
    inset: {paddingHorizontal: spacing.lg},
    chips: {gap: spacing.sm},
    chip: {
      backgroundColor: colors.infoTint,
      borderRadius: radii.round,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
  });
