import {ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

/**
 * Texts that one tap enters instead of typing, in a line that scrolls sideways.
 *
 * @param {{suggestions: string[], onSelect: (suggestion: string) => void}} props
 */
export function SuggestionChips({suggestions, onSelect}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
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
