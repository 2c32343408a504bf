import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useToast} from '@providers/ToastProvider';
import {submitTrip} from '@redux/trips/trips';

/** Returns a function that runs `submitTrip`, reports its outcome and resolves to it. */
export function useSubmitTrip() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  return async trip => {
    const isSubmitted = await dispatch(submitTrip(trip));
    if (isSubmitted) {
      showToast(t('trips.submitted'));
    } else {
      showToast(t('errors.rates_not_set'), 'danger');
    }
    return isSubmitted;
  };
}
