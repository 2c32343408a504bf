import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/**
 * A few large buttons, one of which is selected. They wrap where they do not fit.
 *
 * @param {object} props
 * @param {{value: any, label: string, icon?: string, tone?: import('@constants/theme').Tone}[]} props.options
 * @param {any} props.value
 * @param {(value: any) => void} props.onChange
 * @param {string} props.label What a screen reader calls the group.
 * @param {boolean} [props.hasIconsOnTop]
 * @param {boolean} [props.isDense] Fits three options across a `Card`, on a narrow screen with icons on top.
 */
export function ChoiceGroup({
  options,
  value,
  onChange,
  label,
  hasIconsOnTop,
  isDense,
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({tone = 'info', ...option}) => {
        const isSelected = option.value === value;
        const color = isSelected ? tone : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              options.length % 2 === 0 ? styles.half : styles.third,
              hasIconsOnTop && styles.stacked,
              isDense && styles.dense,
              isSelected && {
                backgroundColor: colors[`${tone}Tint`],
                borderColor: colors[tone],
                boxShadow: `0 0 0 1px ${colors[tone]}`,
              },
            ]}>
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <AppText variant="option" color={color} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing, isNarrow}) =>
  StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    option: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      flexDirection: 'row',
      flexGrow: 1,
      gap: spacing.xs,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: sizes.input,
      padding: spacing.sm,
    },
    half: {minWidth: isNarrow ? '44%' : '48%'},
    third: {minWidth: '28%'},
    dense: {
      flexDirection: isNarrow ? 'column' : 'row',
      minWidth: '24%',
      padding: spacing.xs,
      rowGap: 0,
    },
    stacked: {flexDirection: 'column', minHeight: 76},
  });
