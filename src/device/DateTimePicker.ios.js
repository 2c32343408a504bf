import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';
import {useTheme} from '@providers/ThemeProvider';
import {formatValue, parseValue} from './pickerValue';

// British English gives iOS a 24-hour clock and weeks that start on Monday.
const IOS_LOCALES = {nb: 'nb-NO', en: 'en-GB', pl: 'pl-PL'};

/** @type {import('../services').NativeComponents['DateTimePicker']} */
export function DateTimePicker({mode, title, value, onClose}) {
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

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
