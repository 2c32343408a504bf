import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {IconButton} from '@components/buttons/IconButton';
import {ReviewButtons} from '@components/buttons/ReviewButtons';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {canEditRecord, canReviewRecord} from '@domain/review';
import {canSubmitTrip} from '@domain/trips/trips';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useRecord} from '@redux/records';
import {buildTravelClaimReport} from '@reports/trips/travelClaimReport';
import {LockBanner} from '@screens/review/LockBanner';
import {RejectionBanner} from '@screens/review/RejectionBanner';
import {useReview} from '@screens/review/useReview';
import {AllowanceCard} from './AllowanceCard';
import {RouteCard} from './RouteCard';
import {TRIP_ROUTES} from './routes';
import {useSubmitTrip} from './useSubmitTrip';

function EditActions({trip}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate(TRIP_ROUTES.form, {tripId: trip.id})}
      />
      <DeleteButton
        entity="trip"
        record={trip}
        title={t('trips.deleteTitle')}
      />
    </>
  );
}

function SubmitOrRepeatButton({trip, user}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const submitTrip = useSubmitTrip();
  return canSubmitTrip(trip, user) ? (
    <Button
      icon="send-outline"
      label={t('trips.submit')}
      onPress={() => submitTrip(trip)}
    />
  ) : (
    <Button
      icon="repeat"
      label={t('trips.repeat')}
      onPress={() =>
        navigation.navigate(TRIP_ROUTES.form, {repeatedTripId: trip.id})
      }
    />
  );
}

function TripDetails({trip}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const owner = useRecord('user', trip.userId);
  const {saveApproval, openRejection, sheet} = useReview('trip');
  const isOwn = trip.userId === user.id;
  const canEdit = canEditRecord(trip, user);
  const footer = canReviewRecord(trip, user) ? (
    <ReviewButtons
      onReject={() => openRejection([trip])}
      onApprove={() => saveApproval([trip])}
    />
  ) : (
    (isOwn || canSubmitTrip(trip, user)) && (
      <SubmitOrRepeatButton trip={trip} user={user} />
    )
  );
  const claimButton = trip.rates && (
    <ShareReportButton
      label={t('trips.shareClaim')}
      buildReport={context => buildTravelClaimReport(context, [trip])}
    />
  );
  return (
    <Screen
      overline={isOwn ? '' : owner?.name}
      title={t(trip.overnight ? 'trips.overnightTrip' : 'trips.dayTrip')}
      actions={canEdit && <EditActions trip={trip} />}
      footer={footer || claimButton}>
      <ScrollBody>
        <RejectionBanner records={[trip]} />
        {isOwn && !canEdit && <LockBanner record={trip} />}
        <RouteCard trip={trip} />
        <AllowanceCard trip={trip} />
        {footer && claimButton}
      </ScrollBody>
      {sheet}
    </Screen>
  );
}

export function TripScreen({route}) {
  const {t} = useTranslation();
  const {tripId} = route.params;
  return (
    <RecordBoundary entity="trip" id={tripId} title={t('trips.title')}>
      {trip => <TripDetails trip={trip} />}
    </RecordBoundary>
  );
}
