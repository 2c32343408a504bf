import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_FONT_SCALE} from '@constants/theme';
import {useTextScaling} from '@providers/TextScalingProvider';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** An outlined `TextInput`, with an optional leading `icon`, `unit` text and `trailing` button. */
export function Input({
  icon,
  unit,
  trailing,
  hasError,
  value,
  onBlur,
  ...props
}) {
  const {t} = useTranslation();
  const {TextInput} = useTextScaling();
  const {colors, colorScheme} = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {icon && (
        <View style={styles.leading}>
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        // A native input shows nothing for a number.
        value={String(value ?? '')}
        // iOS would label the button above a number pad in English.
        inputAccessoryViewButtonLabel={t('common.done')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.muted}
        returnKeyType={props.multiline ? 'default' : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.content,
          styles.text,
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {unit && (
        <AppText color="muted" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

/** A button that looks like an `Input`, for a value that is picked. */
export function InputButton({
  label,
  value,
  placeholder,
  icon,
  hasError,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`${label}: ${value || placeholder}`}
      style={[styles.frame, hasError && styles.invalid]}
      {...props}>
      <AppText
        color={value ? 'text' : 'muted'}
        style={[styles.content, styles.pickedValue]}>
        {value || placeholder}
      </AppText>
      {icon && (
        <View style={styles.unit}>
          <Icon name={icon} color="muted" />
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing, typography}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      flexDirection: 'row',
      minHeight: sizes.input,
    },
    focused: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
    invalid: {
      borderColor: colors.danger,
      boxShadow: `0 0 0 1px ${colors.danger}`,
    },
    leading: {paddingLeft: spacing.md},
    content: {flex: 1, minWidth: 0, padding: spacing.md},
    text: {
      alignSelf: 'stretch',
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
    pickedValue: {paddingRight: spacing.xs},
    multiline: {maxHeight: 200, minHeight: 76, textAlignVertical: 'top'},
    unit: {flexShrink: 0, paddingRight: spacing.md},
  });
