import NativePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';
import {useTheme} from '@providers/ThemeProvider';

// British English gives iOS a 24-hour clock and weeks that start on Monday.
const IOS_LOCALES = {nb: 'nb-NO', en: 'en-GB', pl: 'pl-PL'};

// The picker works in the phone's time zone. Only its wall-clock fields are used.
function parseValue(mode, value) {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
}

function formatValue(mode, date) {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPicker({mode, value, onClose}) {
  return (
    <NativePicker
      is24Hour
      mode={mode}
      value={parseValue(mode, value)}
      onValueChange={(_event, date) => onClose(formatValue(mode, date))}
      onDismiss={() => onClose(null)}
    />
  );
}

function IosPicker({mode, title, value, onClose}) {
  const {t, i18n} = useTranslation();
  const {colors, colorScheme} = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));
  const [result, setResult] = useState(undefined);
  return (
    <BottomSheet
      isVisible={result === undefined}
      title={title}
      onClose={() => setResult(null)}
      onHidden={() => onClose(result)}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => setResult(formatValue(mode, date))}
        />
      }>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={IOS_LOCALES[i18n.language]}
        themeVariant={colorScheme}
        accentColor={colors.link}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

/** @type {import('../services').NativeComponents['DateTimePicker']} */
export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
