import {useTranslation} from 'react-i18next';
import {ChoiceField} from '@components/forms/ChoiceField';
import {ProjectField} from '@components/forms/ProjectField';
import {TextField} from '@components/forms/TextField';
import {Columns} from '@components/layout/Stack';
import {getPerDiemBasis} from '@domain/trips/trips';
import {AllowanceCard} from './AllowanceCard';
import {MealsField} from './MealsField';
import {TripDistanceFields} from './TripDistanceFields';
import {TripTimeFields} from './TripTimeFields';
import {useTripPreview} from './useTripPreview';

export function TripFields({trip}) {
  const {t} = useTranslation();
  const preview = useTripPreview(trip);
  const dayCount = preview ? getPerDiemBasis(preview).dayCount : 0;
  return (
    <>
      <ChoiceField
        isLabelHidden
        name="overnight"
        label={t('trips.kind')}
        options={[
          {
            value: false,
            icon: 'white-balance-sunny',
            label: t('trips.dayTrip'),
          },
          {value: true, icon: 'weather-night', label: t('trips.overnight')},
        ]}
      />
      <Columns>
        <TextField name="from" label={t('trips.from')} autoCapitalize="words" />
        <TextField name="to" label={t('trips.to')} autoCapitalize="words" />
      </Columns>
      <TripTimeFields preview={preview} />
      <TripDistanceFields />
      {dayCount > 0 && <MealsField date={preview.date} dayCount={dayCount} />}
      <TextField name="purpose" label={t('trips.purpose')} />
      <ProjectField isOptional />
      <AllowanceCard isInForm trip={preview} />
    </>
  );
}
