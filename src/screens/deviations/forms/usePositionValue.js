import {useFormikContext} from 'formik';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {readPosition} from '@redux/position';

/**
 * Keeps the form value `position`. While that is undefined, the phone's position is read and
 * filled in. Null means that the report has none.
 *
 * `status` is `known`, `omitted`, `searching`, `unavailable` or `denied`.
 */
export function usePositionValue() {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  const {values, dirty, setFieldValue} = useFormikContext();
  const [isAutomatic] = useState(values.position === undefined);
  const [reading, setReading] = useState({status: 'omitted'});

  const readPhonePosition = useCallback(async () => {
    setReading({status: 'searching'});
    const position = await dispatch(readPosition());
    const isGranted = await permissions.isGranted('location');
    setReading({status: isGranted ? 'unavailable' : 'denied', position});
    return position;
  }, [dispatch, permissions]);

  useEffect(() => {
    if (isAutomatic) {
      readPhonePosition();
    }
  }, [isAutomatic, readPhonePosition]);

  // Filling in an untouched form would store a draft of a report that the user never started.
  const shouldFill =
    values.position === undefined && Boolean(dirty || values.title);
  useEffect(() => {
    if (shouldFill && reading.position) {
      setFieldValue('position', reading.position, false);
    }
  }, [reading.position, setFieldValue, shouldFill]);

  const position = values.position ?? reading.position;
  return {
    position,
    status: position ? 'known' : reading.status,
    addPosition: async () =>
      setFieldValue('position', await readPhonePosition(), false),
    removePosition() {
      setReading({status: 'omitted'});
      setFieldValue('position', null, false);
    },
  };
}
