import {ScrollView, StyleSheet} from 'react-native';
import {joinTexts} from '@domain/text';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Stack';
import {AppText} from '../text/AppText';

/**
 * The filters of a list, one of which is selected. They fill the width, or scroll sideways
 * through the screen's padding.
 *
 * @param {object} props
 * @param {{value: string, label: string, count?: number}[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {string} props.label What a screen reader calls the group.
 */
export function FilterChips({options, value, onChange, label}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <Row role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isSelected && styles.selected]}>
              <AppText variant="option" color={isSelected ? 'info' : 'text'}>
                {joinTexts([option.label, option.count], ' ')}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const createStyles = ({colors, radii, sizes, spacing, isNarrow}) =>
  StyleSheet.create({
    scrollView: {flexGrow: 0, marginHorizontal: -spacing.lg},
    content: {flexGrow: 1},
    chips: {flexGrow: 1, paddingHorizontal: spacing.lg},
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.primaryAction,
      paddingHorizontal: isNarrow ? spacing.sm : spacing.md,
    },
    selected: {
      backgroundColor: colors.infoTint,
      borderColor: colors.info,
      borderWidth: 2,
      paddingHorizontal: (isNarrow ? spacing.sm : spacing.md) - 1,
    },
  });
