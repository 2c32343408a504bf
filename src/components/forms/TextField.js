import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton';
import {Input} from '../inputs/Input';
import {FieldFrame, useFormField} from './FieldFrame';
import {useReturnKeyProps} from './InputOrder';

/** Other props go to `Input`. */
export function TextField({name, label, hint, ...inputProps}) {
  const field = useFormField(name);
  const returnKeyProps = useReturnKeyProps(inputProps);
  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <Input
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.setValue}
        hasError={Boolean(field.error)}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Its value is the typed text, which the `decimal` schema casts to a number. */
export function NumberField({isInteger, ...props}) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          color="muted"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
