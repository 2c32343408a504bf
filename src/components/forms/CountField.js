import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Stack';
import {AppText} from '../text/AppText';
import {FieldFrame, useFormField} from './FieldFrame';

/** An integer from 0 to `max`, changed with a minus and a plus button. */
export function CountField({name, label, max}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const field = useFormField(name);
  return (
    <FieldFrame field={field} label={label}>
      <Row gap="none" style={styles.frame}>
        <IconButton
          icon="minus"
          color="link"
          label={t('countField.decrease', {label})}
          disabled={field.value <= 0}
          onPress={() => field.setValue(field.value - 1)}
        />
        <AppText
          accessibilityLiveRegion="polite"
          variant="heading"
          align="center"
          isFlexible>
          {field.value}
        </AppText>
        <IconButton
          icon="plus"
          color="link"
          label={t('countField.increase', {label})}
          disabled={field.value >= max}
          onPress={() => field.setValue(field.value + 1)}
        />
      </Row>
    </FieldFrame>
  );
}

const createStyles = ({colors, radii, sizes}) =>
  StyleSheet.create({
    frame: {
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      minHeight: sizes.input,
    },
  });
