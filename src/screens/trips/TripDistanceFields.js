import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {CountField} from '@components/forms/CountField';
import {NumberField, TextField} from '@components/forms/TextField';
import {Columns} from '@components/layout/Stack';
import {MAX_PASSENGER_COUNT} from '@domain/trips/tripForm';

export function TripDistanceFields() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const [showsSupplements, setShowsSupplements] = useState(false);
  if (!showsSupplements && (values.trailerKm || values.forestRoadKm)) {
    setShowsSupplements(true);
  }
  return (
    <>
      <Columns>
        <NumberField
          name="km"
          label={t('trips.distance')}
          placeholder={t('trips.wholeTrip')}
          unit="km"
        />
        <CountField
          name="passengers"
          label={t('trips.passengers')}
          max={MAX_PASSENGER_COUNT}
        />
      </Columns>
      {values.passengers > 0 && (
        <TextField
          name="passengerNames"
          label={t('trips.passengerNames')}
          placeholder={t('trips.passengerNamesHint')}
          autoCapitalize="words"
        />
      )}
      {showsSupplements ? (
        <Columns>
          <NumberField name="trailerKm" label={t('trips.trailer')} unit="km" />
          <NumberField
            name="forestRoadKm"
            label={t('trips.forestRoad')}
            unit="km"
          />
        </Columns>
      ) : (
        <Button
          variant="text"
          icon="plus"
          label={t('trips.addSupplements')}
          onPress={() => setShowsSupplements(true)}
        />
      )}
    </>
  );
}
