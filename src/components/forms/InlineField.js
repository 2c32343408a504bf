import {StyleSheet, View} from 'react-native';
import {Input} from '../inputs/Input';
import {Row, Stack} from '../layout/Stack';
import {AppText} from '../text/AppText';
import {FieldFrame, useFormField} from './FieldFrame';

/** A short value beside its label, for a table of settings. Other props go to `Input`. */
export function InlineField({name, label, hint, ...inputProps}) {
  const field = useFormField(name);
  return (
    <FieldFrame field={field}>
      <Row gap="md">
        <Stack isFlexible gap="none">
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
            {...inputProps}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({input: {width: '38%'}});
