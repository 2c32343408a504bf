import {ListRow} from '../cards/ListRow';
import {Icon} from '../text/Icon';

const ICONS = {
  radio: {on: 'check-circle', off: 'circle-outline'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
};

/** A `ListRow` that is selected or not. */
export function OptionRow({isSelected, role = 'radio', ...props}) {
  return (
    <ListRow
      accessible
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={ICONS[role][isSelected ? 'on' : 'off']}
          size={26}
          color={isSelected ? 'link' : 'muted'}
        />
      }
      {...props}
    />
  );
}
