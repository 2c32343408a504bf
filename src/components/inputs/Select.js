import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {matchesSearch} from '@domain/text';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {SheetHeader} from '../bottomSheets/BottomSheet';
import {Button} from '../buttons/Button';
import {NoSearchResults} from '../feedback/EmptyState';
import {Row} from '../layout/Stack';
import {AppText} from '../text/AppText';
import {InputButton} from './Input';
import {OptionRow} from './OptionRow';
import {SearchInput} from './SearchInput';

/**
 * Picks one option from a modal list, or several.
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
  ...buttonProps
}) {
  const {t} = useTranslation();
  const {colors, spacing} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const listWidth = useWindowDimensions().width - 2 * spacing.md;
  const dropdownRef = useRef(null);
  const [query, setQuery] = useState('');

  const noneOptions = noneLabel ? [{value: '', label: noneLabel}] : [];
  // The library writes to its items, so it gets copies.
  const matchingOptions = [...noneOptions, ...options]
    .filter(option => matchesSearch(query, option.label))
    .map(option => ({...option}));
  const openList = () => {
    Keyboard.dismiss();
    setQuery('');
    dropdownRef.current.open();
  };
  const closeList = () => dropdownRef.current.close();
  const isSelected = option =>
    isMultiple ? value.includes(option.value) : option.value === value;
  const toggleOption = option =>
    onChange(
      isSelected(option)
        ? value.filter(selected => selected !== option.value)
        : [...value, option.value],
    );
  const renderHeader = () => (
    <>
      {isMultiple ? (
        <Row style={styles.header}>
          <AppText role="heading" variant="title" isFlexible>
            {`${label} (${value.length})`}
          </AppText>
          <Button isCompact label={t('common.done')} onPress={closeList} />
        </Row>
      ) : (
        <SheetHeader title={label} onClose={closeList} />
      )}
      {searchPlaceholder && (
        <View style={styles.search}>
          <SearchInput
            placeholder={searchPlaceholder}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
    </>
  );

  return (
    <View>
      <InputButton
        label={label}
        icon="chevron-down"
        value={
          options.find(option => option.value === value)?.label ?? valueLabel
        }
        placeholder={placeholder ?? noneLabel ?? t('common.choose')}
        onPress={openList}
        {...buttonProps}
      />
      {/* The library's own trigger has no accessibility role, so it is collapsed. */}
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        search
        autoScroll={false}
        dropdownPosition="bottom"
        data={matchingOptions}
        labelField="label"
        valueField="value"
        placeholder=""
        selectedTextProps={{'aria-hidden': true}}
        closeModalWhenSelectedItem={!isMultiple}
        onChange={isMultiple ? toggleOption : option => onChange(option.value)}
        renderRightIcon={() => null}
        renderInputSearch={renderHeader}
        renderItem={option => (
          <OptionRow
            title={option.label}
            subtitle={option.description}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected(option)}
          />
        )}
        flatListProps={{
          accessibilityLabel: label,
          keyboardDismissMode: 'on-drag',
          ListEmptyComponent: NoSearchResults,
        }}
        activeColor={colors.input}
        backgroundColor={colors.backdrop}
        style={styles.collapsed}
        itemContainerStyle={styles.item}
        containerStyle={[
          styles.list,
          searchPlaceholder && styles.searchableList,
          {
            width: listWidth,
            marginTop: insets.top,
            marginBottom: insets.bottom + spacing.lg,
          },
        ]}
      />
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    collapsed: {height: 0, overflow: 'hidden'},
    list: {
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
      borderWidth: 0,
      overflow: 'hidden',
      paddingBottom: spacing.sm,
    },
    searchableList: {flex: 1},
    header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
    search: {paddingBottom: spacing.sm, paddingHorizontal: spacing.lg},
    item: {paddingHorizontal: spacing.lg},
  });
