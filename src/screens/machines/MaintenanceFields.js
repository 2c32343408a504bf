import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '@components/forms/ChoiceField';
import {DateField} from '@components/forms/DateField';
import {NumberField, TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {Columns} from '@components/layout/Stack';
import {addMonths} from '@domain/calendar';
import {parseDecimal} from '@domain/input';
import {useFormat} from '@hooks/useFormat';
import {MAINTENANCE_APPEARANCES} from './MaintenanceRow';

const INTERVAL_HOUR_COUNTS = [250, 500, 1000];
const INTERVAL_MONTH_COUNTS = [3, 6, 12];

/** Each key of `valuesByLabel` is a chip that sets the form value at `name`. */
function IntervalChips({name, valuesByLabel}) {
  const {setFieldValue} = useFormikContext();
  return (
    <SuggestionChips
      suggestions={[...valuesByLabel.keys()]}
      onSelect={label => setFieldValue(name, valuesByLabel.get(label))}
    />
  );
}

function NextServiceFields({date, hoursAt}) {
  const {t} = useTranslation();
  const {formatNumberInput} = useFormat();
  const hourLimits = INTERVAL_HOUR_COUNTS.map(hours => [
    `+${t('machines.hours', {hours})}`,
    formatNumberInput(hoursAt + hours),
  ]);
  const dateLimits = INTERVAL_MONTH_COUNTS.map(months => [
    `+${t('machines.service.months', {months})}`,
    addMonths(date, months),
  ]);
  return (
    <>
      <NumberField
        name="nextServiceHours"
        label={t('machines.service.nextHours')}
        unit={t('machines.hoursUnit')}
      />
      {Number.isFinite(hoursAt) && (
        <IntervalChips
          name="nextServiceHours"
          valuesByLabel={new Map(hourLimits)}
        />
      )}
      <DateField
        isClearable
        name="nextServiceOn"
        label={t('machines.service.nextDate')}
      />
      <IntervalChips name="nextServiceOn" valuesByLabel={new Map(dateLimits)} />
    </>
  );
}

export function MaintenanceFields() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <>
      <ChoiceField
        isLabelHidden
        name="kind"
        label={t('machines.type')}
        options={['service', 'repair'].map(value => ({
          value,
          label: t(`machines.maintenance.kinds.${value}`),
          icon: MAINTENANCE_APPEARANCES[value].icon,
        }))}
      />
      <TextField
        multiline
        name="description"
        label={t('machines.maintenance.description')}
      />
      <DateField name="date" label={t('common.date')} />
      <Columns>
        <NumberField
          name="hoursAt"
          label={t('machines.hoursMeter')}
          unit={t('machines.hoursUnit')}
        />
        <NumberField
          name="cost"
          label={t('machines.maintenance.cost')}
          unit="kr"
        />
      </Columns>
      {values.kind === 'service' && (
        <NextServiceFields
          date={values.date}
          hoursAt={parseDecimal(values.hoursAt)}
        />
      )}
    </>
  );
}
