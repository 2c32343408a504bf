import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';
import {createTripFormatters} from '@translations/trips/tripFormatters';

export function useTripFormat() {
  return createTripFormatters({t: useTranslation().t, format: useFormat()});
}
