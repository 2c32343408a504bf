import {OptionRow} from '../inputs/OptionRow';
import {FieldFrame, useFormField} from './FieldFrame';

export function CheckboxField({name, label, hint}) {
  const field = useFormField(name);
  return (
    <FieldFrame field={field}>
      <OptionRow
        role="checkbox"
        title={label}
        subtitle={hint}
        isSelected={Boolean(field.value)}
        onPress={() => field.setValue(!field.value)}
      />
    </FieldFrame>
  );
}
