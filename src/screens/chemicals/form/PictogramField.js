import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {Icon} from '@components/text/Icon';
import {PICTOGRAM_CODES} from '@domain/chemicals/pictograms';
import {useStyles} from '@providers/ThemeProvider';
import {NamedPictogram} from '../Pictogram';

/** Its value is a list of pictogram codes. */
export function PictogramField({name}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const field = useFormField(name);
  const isSelected = code => field.value.includes(code);
  const toggleCode = code =>
    field.setValue(
      isSelected(code)
        ? field.value.filter(otherCode => otherCode !== code)
        : [...field.value, code].sort(),
    );
  return (
    <FieldFrame
      field={field}
      label={t('chemicals.pictograms')}
      hint={t('chemicals.pictogramsHint')}>
      <View style={styles.grid}>
        {PICTOGRAM_CODES.map(code => (
          <Touchable
            key={code}
            role="checkbox"
            aria-checked={isSelected(code)}
            onPress={() => toggleCode(code)}
            style={[styles.option, isSelected(code) && styles.selected]}>
            <NamedPictogram code={code} size={60} />
            {isSelected(code) && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={20} color="info" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const createStyles = ({colors, radii, spacing, fontScale}) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    option: {
      alignItems: 'center',
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      flexBasis: '30%',
      flexGrow: 1,
      gap: spacing.xs,
      minWidth: 84 * fontScale,
      paddingHorizontal: 2,
      paddingVertical: spacing.sm,
    },
    selected: {
      backgroundColor: colors.infoTint,
      borderColor: colors.info,
      boxShadow: `0 0 0 1px ${colors.info}`,
    },
    checkMark: {position: 'absolute', right: spacing.xs, top: spacing.xs},
  });
