import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {InputButton} from '@components/inputs/Input';
import {Columns} from '@components/layout/Stack';
import {
  changePeriod,
  getRecentPeriod,
  PRESET_MONTH_COUNTS,
} from '@domain/inspection/period';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';

export function PeriodSelector({period, onChange}) {
  const {t} = useTranslation();
  const {isNarrow} = useTheme();
  const {formatDate} = useFormat();
  const {DateTimePicker} = useServices().components;
  const today = useToday();
  const [pickedField, setPickedField] = useState(null);

  const isSelected = monthCount =>
    period.lastDate === today &&
    period.firstDate === getRecentPeriod(today, monthCount).firstDate;
  const closePicker = date => {
    setPickedField(null);
    if (date) {
      onChange(changePeriod(period, {field: pickedField, date, today}));
    }
  };
  return (
    <>
      <ChoiceGroup
        isDense
        label={t('inspection.period')}
        options={PRESET_MONTH_COUNTS.map(value => ({
          value,
          label: t(`inspection.presets.${value}`),
        }))}
        value={PRESET_MONTH_COUNTS.find(isSelected)}
        onChange={monthCount => onChange(getRecentPeriod(today, monthCount))}
      />
      <Columns gap="sm">
        {['firstDate', 'lastDate'].map(field => (
          <InputButton
            key={field}
            icon={!isNarrow && 'calendar-outline'}
            label={t(`inspection.dates.${field}`)}
            value={formatDate(period[field], 'numeric')}
            onPress={() => setPickedField(field)}
          />
        ))}
      </Columns>
      {pickedField && (
        <DateTimePicker
          mode="date"
          title={t(`inspection.dates.${pickedField}`)}
          value={period[pickedField]}
          onClose={closePicker}
        />
      )}
    </>
  );
}
