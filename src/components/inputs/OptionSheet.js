import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../bottomSheets/BottomSheet';
import {Button} from '../buttons/Button';
import {NoSearchResults} from '../feedback/EmptyState';
import {OptionRow} from './OptionRow';

const PAGE_SIZE = 50;

/**
 * @typedef {object} OptionListProps
 * @property {string} title
 * @property {{value: string}[]} options
 * @property {boolean} [isMultiple] Keeps the list open after a selection.
 * @property {import('react').ReactNode} [searchInput]
 * @property {(option: object) => object} getRowProps Returns the props of an `OptionRow`.
 * @property {(option: object) => void} onSelect
 */

/**
 * The short list of a `Select`. It is open while mounted.
 *
 * @param {OptionListProps & {onClosed: () => void}} props
 */
export function OptionSheet({
  title,
  options,
  isMultiple,
  searchInput,
  getRowProps,
  onSelect,
  onClosed,
}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const closeSheet = () => setIsVisible(false);
  const selectOption = option => {
    onSelect(option);
    if (!isMultiple) {
      closeSheet();
    }
  };
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      onHidden={onClosed}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={closeSheet} />
      }>
      {searchInput}
      <View>
        {options.slice(0, rowCount).map(option => (
          <OptionRow
            key={option.value}
            {...getRowProps(option)}
            onPress={() => selectOption(option)}
          />
        ))}
        {options.length === 0 && <NoSearchResults />}
      </View>
      {options.length > rowCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}
