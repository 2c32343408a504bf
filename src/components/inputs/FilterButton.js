import {IconButton} from '../buttons/IconButton';

/** The `Trigger` of a `Select` that filters a list, beside the list's search field. */
export function FilterButton({label, value, placeholder, onPress}) {
  return (
    <IconButton
      icon="filter-variant"
      color={value ? 'link' : 'text'}
      label={`${label}: ${value || placeholder}`}
      onPress={onPress}
    />
  );
}
