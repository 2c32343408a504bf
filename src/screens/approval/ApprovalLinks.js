import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {addDays, getIsoWeek} from '@domain/calendar';
import {useToday} from '@hooks/useNow';
import {
  useMissingUserIdsQuery,
  useReviewableTripCountQuery,
} from '@redux/approval/queries';
import {TRIP_ROUTES} from '@screens/trips/routes';
import {APPROVAL_ROUTES} from './routes';

/** Links to the users who have not submitted last week, and to the trips that wait for review. */
export function ApprovalLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lastWeek = getIsoWeek(addDays(useToday(), -7));
  const {data: missingIds} = useMissingUserIdsQuery(lastWeek);
  const {data: tripCount} = useReviewableTripCountQuery();
  const missingCount = missingIds?.length;
  const missingText = t(
    missingCount ? 'approval.missingCount' : 'approval.noneMissing',
    {number: lastWeek.number, count: missingCount},
  );
  return (
    <RowGroup>
      <ListRow
        leading={
          <AccentIcon icon="account-group-outline" accent="administration" />
        }
        title={t('approval.employees')}
        subtitle={missingIds ? missingText : t('common.loading')}
        onPress={() =>
          navigation.navigate(APPROVAL_ROUTES.employees, {
            date: lastWeek.firstDate,
            section: missingCount ? 'missing' : 'all',
          })
        }
      />
      {tripCount > 0 && (
        <ListRow
          leading={<AccentIcon icon="car-outline" accent="trips" />}
          title={t('approval.trips')}
          subtitle={t('approval.waitingCount', {count: tripCount})}
          onPress={() => navigation.navigate(TRIP_ROUTES.approval)}
        />
      )}
    </RowGroup>
  );
}
