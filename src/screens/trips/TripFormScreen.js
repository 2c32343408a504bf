import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {createEmptyTrip, repeatTrip} from '@domain/trips/tripForm';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useToday} from '@hooks/useNow';
import {useRecord, useRecordsQuery} from '@redux/records';
import {createId} from '@utils/ids';
import {TripForm} from './TripForm';

function NewTrip({repeatedTripId}) {
  const today = useToday();
  const userId = useCurrentUser().id;
  const projectId = useDefaultProjectId();
  const repeatedTrip = useRecord('trip', repeatedTripId);
  const {data: activeProjects = [], isLoading} = useRecordsQuery({
    entity: 'project',
    status: 'active',
  });
  const [id] = useState(createId);
  if (projectId === undefined || repeatedTrip === undefined || isLoading) {
    return null;
  }
  const fields = {id, userId, date: today, projectId};
  return (
    <TripForm
      isNew
      draftKey={repeatedTrip ? `trip/repeat-${repeatedTripId}` : 'trip/new'}
      trip={
        repeatedTrip
          ? repeatTrip(repeatedTrip, fields, activeProjects)
          : createEmptyTrip(fields)
      }
    />
  );
}

export function TripFormScreen({route}) {
  const {t} = useTranslation();
  const {tripId, repeatedTripId} = route.params;
  if (!tripId) {
    return <NewTrip repeatedTripId={repeatedTripId} />;
  }
  return (
    <RecordBoundary entity="trip" id={tripId} title={t('trips.editTrip')}>
      {trip => <TripForm trip={trip} draftKey={`trip/${tripId}`} />}
    </RecordBoundary>
  );
}
