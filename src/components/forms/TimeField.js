import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseTimeOfDay} from '@domain/input';
import {useServices} from '@providers/ServicesProvider';
import {IconButton} from '../buttons/IconButton';
import {useFormField} from './FieldFrame';
import {TextField} from './TextField';

/** A time that is typed (`730`) or picked. The `timeOfDay` schema casts its value to HH:mm. */
export function TimeField({name, label, ...props}) {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices().components;
  const field = useFormField(name);
  const [isPicking, setIsPicking] = useState(false);
  const time = parseTimeOfDay(field.value);

  const setTime = newTime => {
    setIsPicking(false);
    if (newTime && newTime !== field.value) {
      field.setValue(newTime);
    }
  };
  return (
    <>
      <TextField
        name={name}
        label={label}
        inputMode="numeric"
        placeholder="00:00"
        selectTextOnFocus
        onBlur={() => !isPicking && setTime(time)}
        trailing={
          <IconButton
            icon="clock-outline"
            size={22}
            color="muted"
            label={t('common.pickTime', {label})}
            onPress={() => setIsPicking(true)}
          />
        }
        {...props}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={label}
          value={time ?? '12:00'}
          onClose={setTime}
        />
      )}
    </>
  );
}
