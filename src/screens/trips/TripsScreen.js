import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {Skeleton} from '@components/feedback/Skeleton';
import {MonthStepper} from '@components/inputs/MonthStepper';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {getMonth} from '@domain/calendar';
import {isArchivedDate} from '@domain/retention';
import {useCurrentUser, useHasRole} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {useArchiveQuery} from '@redux/archive';
import {buildPeriodQuery} from '@redux/trips/tripReads';
import {MonthTotals} from './MonthTotals';
import {TRIP_ROUTES} from './routes';
import {TripListNotices} from './TripListNotices';
import {TripRow} from './TripRow';

export function TripsScreen({navigation, route}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const isSupervisor = useHasRole('supervisor');
  const {section = 'mine', date = today} = route.params ?? {};
  const month = getMonth(date);
  const period = {...month, userId: section === 'mine' ? user.id : undefined};
  const isArchived = !period.userId && isArchivedDate(month.firstDate, today);
  const archiveQuery = useArchiveQuery(
    isArchived && {entity: 'trip', ...month},
  );
  const tabs = [
    {value: 'mine', label: t('trips.mine')},
    {value: 'everyone', label: t('trips.everyone')},
  ];
  return (
    <Screen
      title={t('trips.title')}
      tabs={
        isSupervisor && (
          <UnderlineTabs
            tabs={tabs}
            value={section}
            onChange={value => navigation.setParams({section: value})}
          />
        )
      }
      footer={
        <Button
          icon="plus"
          label={t('trips.newTrip')}
          onPress={() => navigation.navigate(TRIP_ROUTES.form, {})}
        />
      }>
      <RecordList
        isGrouped
        query={{...buildPeriodQuery(period), isDescending: true}}
        renderItem={trip => <TripRow trip={trip} showsOwner={!period.userId} />}
        header={
          <>
            <Card>
              <MonthStepper
                date={date}
                onChange={value => navigation.setParams({date: value})}
              />
            </Card>
            <TripListNotices period={period} archiveQuery={archiveQuery} />
            {archiveQuery.isComplete && <MonthTotals period={period} />}
          </>
        }
        empty={
          archiveQuery.isComplete ? (
            <EmptyState
              icon="car-outline"
              accent="trips"
              title={t('trips.empty')}
              message={t('trips.emptyHint')}
            />
          ) : (
            !archiveQuery.isError && <Skeleton />
          )
        }
      />
    </Screen>
  );
}
