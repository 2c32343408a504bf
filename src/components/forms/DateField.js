import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useServices} from '@providers/ServicesProvider';
import {IconButton} from '../buttons/IconButton';
import {InputButton} from '../inputs/Input';
import {Row, Stack} from '../layout/Stack';
import {FieldFrame, useFormField} from './FieldFrame';

/** Its value is YYYY-MM-DD, or the empty string. */
export function DateField({name, label, hint, placeholder, isClearable}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {DateTimePicker} = useServices().components;
  const today = useToday();
  const field = useFormField(name);
  const [isPicking, setIsPicking] = useState(false);

  const closePicker = date => {
    setIsPicking(false);
    if (date) {
      field.setValue(date);
    }
  };
  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <Row gap="xs">
        <Stack isFlexible>
          <InputButton
            label={label}
            icon="calendar-outline"
            value={field.value && formatDate(field.value, 'medium')}
            placeholder={placeholder ?? t('common.chooseDate')}
            hasError={Boolean(field.error)}
            onPress={() => setIsPicking(true)}
          />
        </Stack>
        {isClearable && field.value ? (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearField', {label})}
            onPress={() => field.setValue('')}
          />
        ) : null}
      </Row>
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={label}
          value={field.value || today}
          onClose={closePicker}
        />
      )}
    </FieldFrame>
  );
}
