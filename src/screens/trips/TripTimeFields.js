import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {DateField} from '@components/forms/DateField';
import {SelectField} from '@components/forms/SelectField';
import {TimeField} from '@components/forms/TimeField';
import {Columns} from '@components/layout/Stack';
import {addDays} from '@domain/calendar';
import {getEndDate, LODGINGS} from '@domain/trips/trips';
import {useSuggestedValue} from '@hooks/useSuggestedValue';

/** @param {{preview: import('@domain/trips/trips').Trip | null}} props */
export function TripTimeFields({preview}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  useSuggestedValue('endDate', addDays(values.date, 1));

  const startField = <TimeField name="startTime" label={t('trips.start')} />;
  const endField = <TimeField name="endTime" label={t('trips.end')} />;
  if (!values.overnight) {
    return (
      <>
        <DateField name="date" label={t('common.date')} />
        <Columns>
          {startField}
          {endField}
        </Columns>
        {preview && getEndDate(preview) !== preview.date && (
          <Banner
            tone="warning"
            icon="weather-night"
            message={t('trips.endsNextDay')}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Columns>
        <DateField name="date" label={t('trips.departure')} />
        {startField}
      </Columns>
      <Columns>
        <DateField name="endDate" label={t('trips.return')} />
        {endField}
      </Columns>
      <SelectField
        name="lodging"
        label={t('trips.lodging')}
        options={LODGINGS.map(value => ({
          value,
          label: t(`trips.lodgings.${value}`),
          description: t(`trips.lodgingHints.${value}`),
        }))}
      />
    </>
  );
}
