import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {SheetHeader} from '../bottomSheets/BottomSheet';
import {Button} from '../buttons/Button';
import {NoSearchResults} from '../feedback/EmptyState';
import {OptionRow} from './OptionRow';

/** Lets the last option scroll clear of the keyboard and the safe area. */
function BottomClearance() {
  const keyboardHeight = useKeyboardState(state => state.height);
  const {bottom} = useSafeAreaInsets();
  return <View style={{height: Math.max(keyboardHeight, bottom)}} />;
}

/**
 * The searchable, virtualized list of a `Select`, laid out as a full-height sheet. `ref` opens it.
 *
 * @param {import('./OptionSheet').OptionListProps} props
 */
export function OptionDropdown({
  ref,
  title,
  options,
  isMultiple,
  searchInput,
  getRowProps,
  onSelect,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const closeList = () => ref.current.close();
  const renderHeader = () => (
    <>
      <SheetHeader title={title} onClose={closeList}>
        {isMultiple && (
          <Button
            isCompact
            label={t('common.done')}
            onPress={closeList}
            style={styles.done}
          />
        )}
      </SheetHeader>
      <View style={styles.search}>{searchInput}</View>
    </>
  );
  return (
    <Dropdown
      ref={ref}
      mode="modal"
      search
      autoScroll={false}
      dropdownPosition="bottom"
      // The library writes to its items, so it gets copies.
      data={options.map(option => ({...option}))}
      labelField="label"
      valueField="value"
      placeholder=""
      selectedTextProps={{'aria-hidden': true}}
      closeModalWhenSelectedItem={!isMultiple}
      onChange={onSelect}
      renderRightIcon={() => null}
      renderInputSearch={renderHeader}
      renderItem={option => <OptionRow {...getRowProps(option)} />}
      flatListProps={{
        accessibilityLabel: title,
        keyboardDismissMode: 'on-drag',
        ListEmptyComponent: NoSearchResults,
        ListFooterComponent: BottomClearance,
      }}
      activeColor={colors.input}
      backgroundColor={colors.backdrop}
      style={styles.trigger}
      itemContainerStyle={styles.item}
      containerStyle={[styles.sheet, {marginTop: insets.top, width}]}
    />
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    // The library's own trigger has no accessibility role, so it is collapsed.
    trigger: {height: 0, overflow: 'hidden'},
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderWidth: 0,
      flex: 1,
      overflow: 'hidden',
    },
    done: {margin: spacing.sm},
    search: {paddingBottom: spacing.sm, paddingHorizontal: spacing.lg},
    item: {paddingHorizontal: spacing.lg},
  });
