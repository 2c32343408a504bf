import {ChoiceGroup} from '../inputs/ChoiceGroup';
import {FieldFrame, useFormField} from './FieldFrame';

/** Other props go to `ChoiceGroup`. With `isLabelHidden` only screen readers get the label. */
export function ChoiceField({name, label, hint, isLabelHidden, ...groupProps}) {
  const field = useFormField(name);
  return (
    <FieldFrame field={field} label={isLabelHidden ? '' : label} hint={hint}>
      <ChoiceGroup
        label={label}
        value={field.value}
        onChange={field.setValue}
        {...groupProps}
      />
    </FieldFrame>
  );
}
