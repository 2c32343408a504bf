import {Select} from '../inputs/Select';
import {FieldFrame, useFormField} from './FieldFrame';

/** Other props go to `Select`. */
export function SelectField({name, label, hint, ...selectProps}) {
  const field = useFormField(name);
  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <Select
        label={label}
        value={field.value ?? ''}
        onChange={field.setValue}
        hasError={Boolean(field.error)}
        {...selectProps}
      />
    </FieldFrame>
  );
}
