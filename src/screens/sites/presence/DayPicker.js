import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {InputButton} from '@components/inputs/Input';
import {Row, Stack} from '@components/layout/Stack';
import {addDays} from '@domain/calendar';
import {useFormat} from '@hooks/useFormat';
import {useServices} from '@providers/ServicesProvider';
import {capitalizeText} from '@translations/formatters';

/** Steps through the days up to `lastDate`, or jumps to one with the phone's calendar. */
export function DayPicker({date, lastDate, onChange}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {DateTimePicker} = useServices().components;
  const [isPicking, setIsPicking] = useState(false);

  const closePicker = pickedDate => {
    setIsPicking(false);
    if (pickedDate) {
      onChange(pickedDate < lastDate ? pickedDate : lastDate);
    }
  };
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t('sites.crew.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Stack isFlexible>
        <InputButton
          label={t('common.date')}
          icon="calendar-outline"
          value={capitalizeText(
            `${formatDate(date, 'weekdayShort')} ${formatDate(date)}`,
          )}
          onPress={() => setIsPicking(true)}
        />
      </Stack>
      <IconButton
        icon="chevron-right"
        color={date < lastDate ? 'text' : 'outline'}
        label={t('sites.crew.nextDay')}
        disabled={date >= lastDate}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t('common.date')}
          value={date}
          onClose={closePicker}
        />
      )}
    </Row>
  );
}
