import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {repeatTrip, toTripFormValues} from '@domain/trips/tripForm';
import {formatRoute} from '@domain/trips/trips';
import {useFormat} from '@hooks/useFormat';
import {useRecordsQuery} from '@redux/records';
import {useRecentTripsQuery} from '@redux/trips/queries';

/** Fills the form from the user's latest trip on a route. */
export function RecentTripChips() {
  const {t} = useTranslation();
  const {formatNumberInput} = useFormat();
  const {values, setValues} = useFormikContext();
  const {data: trips = []} = useRecentTripsQuery();
  const {data: activeProjects = []} = useRecordsQuery({
    entity: 'project',
    status: 'active',
  });
  const fillForm = route => {
    const earlierTrip = trips.find(recent => formatRoute(recent) === route);
    const trip = repeatTrip(earlierTrip, values, activeProjects);
    setValues(toTripFormValues(trip, formatNumberInput));
  };
  return trips.length > 0 ? (
    <Stack gap="xs">
      <AppText variant="label">{t('trips.repeatEarlier')}</AppText>
      <SuggestionChips
        suggestions={trips.map(formatRoute)}
        onSelect={fillForm}
      />
    </Stack>
  ) : null;
}
