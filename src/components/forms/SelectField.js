import {Select} from '../inputs/Select';
import {FieldFrame, useFormField} from './FieldFrame';

/** Other props go to `Control`, which takes the props of `Select`. */
export function SelectField({
  name,
  label,
  hint,
  Control = Select,
  ...selectProps
}) {
  const field = useFormField(name);
  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <Control
        label={label}
        value={field.value ?? ''}
        onChange={field.setValue}
        hasError={Boolean(field.error)}
        {...selectProps}
      />
    </FieldFrame>
  );
}
