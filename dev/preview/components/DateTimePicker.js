import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';

const INPUT_STYLE = {
  font: '20px Nunito-Medium',
  minHeight: 48,
  padding: '0 12px',
};

/** Stands in for the system picker with the browser's own date or time input. */
export function DateTimePicker({mode, title, value, onClose}) {
  const {t} = useTranslation();
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={() => onClose(null)}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onClose(pickedValue || null)}
        />
      }>
      <input
        data-testid="system-picker"
        aria-label={title}
        type={mode}
        value={pickedValue}
        onChange={event => setPickedValue(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}
