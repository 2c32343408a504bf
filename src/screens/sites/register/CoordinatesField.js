import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {useFormField} from '@components/forms/FieldFrame';
import {TextField} from '@components/forms/TextField';
import {
  formatCoordinates,
  isNearNorway,
  parseCoordinates,
} from '@domain/sites/coordinates';
import {formatDistance} from '@domain/sites/proximity';
import {useFormat} from '@hooks/useFormat';
import {useServices} from '@providers/ServicesProvider';
import {readPosition} from '@redux/position';

/** The centre of a site: typed, pasted from a map, or taken from the phone's position. */
export function CoordinatesField() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {permissions} = useServices();
  const field = useFormField('coordinates');
  /** @type {[{position: object | null, isGranted: boolean} | null, Function]} */
  const [attempt, setAttempt] = useState(null);
  const point = parseCoordinates(field.value);
  const isFromPhone =
    attempt?.position && formatCoordinates(attempt.position) === field.value;

  const fillPosition = async () => {
    const position = await dispatch(readPosition());
    setAttempt({position, isGranted: await permissions.isGranted('location')});
    if (position) {
      field.setValue(formatCoordinates(position));
    }
  };
  return (
    <>
      <TextField
        name="coordinates"
        label={t('sites.fields.coordinates')}
        hint={
          isFromPhone
            ? t('sites.form.accuracy', {
                accuracy: formatDistance(attempt.position.accuracyM, format),
              })
            : t('sites.form.coordinatesHint')
        }
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {point && !isNearNorway(point) && (
        <Banner tone="warning" message={t('sites.form.outsideNorway')} />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="crosshairs-gps"
        label={t('sites.form.usePosition')}
        onPress={fillPosition}
      />
      {attempt?.isGranted === false && (
        <PermissionBanner
          icon="map-marker-off-outline"
          message={t('sites.form.locationDenied')}
        />
      )}
      {attempt?.isGranted && !attempt.position && (
        <Banner tone="warning" message={t('sites.form.noFix')} />
      )}
    </>
  );
}
