import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {formatValue, parseValue} from './pickerValue';

const MONDAY_INDEX = 1;

/**
 * The library's own component would reset the open dialog to `value` each time the parent renders.
 *
 * @type {import('../services').NativeComponents['DateTimePicker']}
 */
export function DateTimePicker({mode, value, onClose}) {
  const closePicker = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      firstDayOfWeek: MONDAY_INDEX,
      onValueChange: (_event, date) => closePicker(formatValue(mode, date)),
      onDismiss: () => closePicker(null),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);
  return null;
}
