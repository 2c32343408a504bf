import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {InputButton} from '@components/inputs/Input';
import {PeriodStepper} from '@components/inputs/PeriodStepper';
import {Select} from '@components/inputs/Select';
import {Columns} from '@components/layout/Stack';
import {PAYROLL_FORMATS} from '@domain/payroll/exports';
import {movePeriod, setPeriodDate} from '@domain/payroll/periods';
import {useServices} from '@providers/ServicesProvider';
import {usePayrollFormat} from './usePayrollFormat';

/** Chooses the period and the format. */
export function SelectionCard({selection, onChange}) {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices().components;
  const {formatDate, formatPayrollPeriod} = usePayrollFormat();
  const [pickedField, setPickedField] = useState(null);

  const closePicker = date => {
    setPickedField(null);
    if (date) {
      onChange(setPeriodDate(selection, pickedField, date));
    }
  };
  return (
    <Card>
      <PeriodStepper
        label={formatPayrollPeriod(selection)}
        previousLabel={t('payroll.previousPeriod')}
        nextLabel={t('payroll.nextPeriod')}
        onMove={direction => onChange(movePeriod(selection, direction))}
      />
      <Columns>
        {['from', 'to'].map(field => (
          <InputButton
            key={field}
            icon="calendar-outline"
            label={t(`payroll.dates.${field}`)}
            value={formatDate(selection[field], 'short')}
            onPress={() => setPickedField(field)}
          />
        ))}
      </Columns>
      <Select
        label={t('payroll.format')}
        options={PAYROLL_FORMATS.map(value => ({
          value,
          label: t(`payroll.formats.${value}`),
          description: t([
            `payroll.formatHints.${value}`,
            'payroll.formatHints.wageTypes',
          ]),
        }))}
        value={selection.format}
        onChange={format => onChange({format})}
      />
      {pickedField && (
        <DateTimePicker
          mode="date"
          title={t(`payroll.dates.${pickedField}`)}
          value={selection[pickedField]}
          onClose={closePicker}
        />
      )}
    </Card>
  );
}
