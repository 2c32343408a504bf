import {ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Stack';
import {AppText} from '../text/AppText';

/**
 * The filters of a list, one of which is selected. They scroll sideways through the screen's padding.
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
      style={styles.scrollView}>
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
              <AppText
                variant="option"
                color={isSelected ? 'onPrimary' : 'text'}>
                {option.count
                  ? `${option.label} · ${option.count}`
                  : option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    scrollView: {flexGrow: 0, marginHorizontal: -spacing.lg},
    chips: {paddingHorizontal: spacing.lg},
    chip: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.round,
      borderWidth: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
    selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  });
