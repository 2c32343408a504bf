import {ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

/**
 * Texts that one tap enters instead of typing, in a line that scrolls sideways.
 * It extends through the padding of a screen or sheet to its edges, unless `isInCard`.
 *
 * @param {{suggestions: string[], onSelect: (suggestion: string) => void, isInCard?: boolean}} props
 */
export function SuggestionChips({suggestions, onSelect, isInCard}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, !isInCard && styles.fullBleed]}
      contentContainerStyle={[styles.chips, !isInCard && styles.inset]}>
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
