import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard, Platform, View} from 'react-native';
import {matchesSearch} from '@domain/text';
import {InputButton} from './Input';
import {OptionDropdown} from './OptionDropdown';
import {OptionSheet} from './OptionSheet';
import {SearchInput} from './SearchInput';

async function isVoiceOverRunning() {
  return Platform.OS === 'ios' && AccessibilityInfo.isScreenReaderEnabled();
}

/**
 * Picks one option from a list in a sheet, or several.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {{value: string, label: string, description?: string}[]} props.options
 * @param {string | string[]} props.value
 * @param {(value: string | string[]) => void} props.onChange
 * @param {boolean} [props.isMultiple] Makes `value` a list, which the caller displays.
 * @param {string} [props.valueLabel] Shown for a value that is no longer among the options.
 * @param {string} [props.noneLabel] Adds an option that sets the value to the empty string.
 * @param {string} [props.placeholder]
 * @param {string} [props.searchPlaceholder] Makes the list searchable.
 * @param {import('react').ComponentType} [props.Trigger] Opens the list, given the props of `InputButton`.
 */
export function Select({
  label,
  options,
  value,
  onChange,
  isMultiple,
  valueLabel,
  noneLabel,
  placeholder,
  searchPlaceholder,
  Trigger = InputButton,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const dropdownRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [query, setQuery] = useState('');

  const openList = async () => {
    Keyboard.dismiss();
    setQuery('');
    // The dropdown is one accessibility element, so VoiceOver cannot reach the options inside it.
    if (searchPlaceholder && !(await isVoiceOverRunning())) {
      dropdownRef.current.open();
    } else {
      setIsSheetOpen(true);
    }
  };
  const isSelected = option =>
    isMultiple ? value.includes(option.value) : option.value === value;
  const toggleOption = option =>
    onChange(
      isSelected(option)
        ? value.filter(selected => selected !== option.value)
        : [...value, option.value],
    );
  const noneOptions = noneLabel ? [{value: '', label: noneLabel}] : [];
  /** @type {import('./OptionSheet').OptionListProps} */
  const listProps = {
    title: isMultiple ? `${label} (${value.length})` : label,
    options: [...noneOptions, ...options].filter(option =>
      matchesSearch(query, option.label),
    ),
    isMultiple,
    searchInput: searchPlaceholder && (
      <SearchInput
        placeholder={searchPlaceholder}
        value={query}
        onChangeText={setQuery}
      />
    ),
    getRowProps: option => ({
      title: option.label,
      subtitle: option.description,
      role: isMultiple ? 'checkbox' : 'radio',
      isSelected: isSelected(option),
    }),
    onSelect: isMultiple ? toggleOption : option => onChange(option.value),
  };

  return (
    <View>
      <Trigger
        label={label}
        icon="chevron-down"
        value={
          options.find(option => option.value === value)?.label ?? valueLabel
        }
        placeholder={placeholder ?? noneLabel ?? t('common.choose')}
        disabled={options.length === 0 && !noneLabel}
        onPress={openList}
        {...buttonProps}
      />
      {searchPlaceholder && <OptionDropdown ref={dropdownRef} {...listProps} />}
      {isSheetOpen && (
        <OptionSheet {...listProps} onClosed={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
