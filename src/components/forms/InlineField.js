import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Input} from '../inputs/Input';
import {SplitRow, Stack} from '../layout/Stack';
import {AppText} from '../text/AppText';
import {FieldFrame, useFormField} from './FieldFrame';
import {useReturnKeyProps} from './InputOrder';

/** A short value beside its label, for a table of settings. Other props go to `Input`. */
export function InlineField({name, label, hint, ...inputProps}) {
  const styles = useStyles(createStyles);
  const field = useFormField(name);
  const returnKeyProps = useReturnKeyProps(inputProps);
  return (
    <FieldFrame field={field}>
      <SplitRow>
        <Stack gap="none">
          <AppText variant="option">{label}</AppText>
          {hint ? (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          ) : null}
        </Stack>
        <View style={styles.input}>
          <Input
            selectTextOnFocus
            aria-label={label}
            value={field.value}
            onChangeText={field.setValue}
            hasError={Boolean(field.error)}
            {...returnKeyProps}
            {...inputProps}
          />
        </View>
      </SplitRow>
    </FieldFrame>
  );
}

const createStyles = ({isTextLarge}) =>
  StyleSheet.create({input: {width: isTextLarge ? '100%' : '38%'}});
