import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {FormScreen} from '@components/forms/FormScreen';
import {
  applyTripFormValues,
  toTripFormValues,
  tripFormSchema,
} from '@domain/trips/tripForm';
import {canSubmitTrip} from '@domain/trips/trips';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useToast} from '@providers/ToastProvider';
import {saveTrip} from '@redux/trips/trips';
import {RejectionBanner} from '@screens/review/RejectionBanner';
import {RecentTripChips} from './RecentTripChips';
import {TRIP_ROUTES} from './routes';
import {TripFields} from './TripFields';
import {TripFormFooter} from './TripFormFooter';
import {useSubmitTrip} from './useSubmitTrip';

/** The owner submits a trip or saves it as a draft. An administrator's correction keeps its status. */
export function TripForm({trip, draftKey, isNew}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const submitTrip = useSubmitTrip();
  const {formatNumberInput} = useFormat();
  const canSubmit = canSubmitTrip(trip, useCurrentUser());
  const isSavingDraftRef = useRef(false);

  const saveValues = async values => {
    const edited = applyTripFormValues(trip, values);
    let isBlocked = false;
    if (canSubmit && !isSavingDraftRef.current) {
      isBlocked = !(await submitTrip(edited));
    } else {
      const status = canSubmit ? 'draft' : trip.status;
      await dispatch(saveTrip({...edited, status}));
      showToast(t('common.saved'));
    }
    if (!isNew) {
      navigation.goBack();
    } else if (isBlocked) {
      navigation.replace(TRIP_ROUTES.detail, {tripId: edited.id});
    } else {
      navigation.popTo(TRIP_ROUTES.list, {date: edited.date});
    }
  };
  const saveDraft = async form => {
    isSavingDraftRef.current = true;
    await form.submitForm();
    isSavingDraftRef.current = false;
  };
  return (
    <FormScreen
      title={t(isNew ? 'trips.newTrip' : 'trips.editTrip')}
      draftKey={draftKey}
      initialValues={toTripFormValues(trip, formatNumberInput)}
      schema={tripFormSchema}
      onSubmit={saveValues}
      footer={
        <TripFormFooter
          trip={trip}
          icon={canSubmit ? 'send-outline' : 'check'}
          label={t(canSubmit ? 'trips.submit' : 'common.save')}
        />
      }>
      {form => (
        <>
          <RejectionBanner records={[trip]} />
          {isNew && <RecentTripChips />}
          <TripFields trip={trip} />
          {canSubmit && (
            <Button
              isCompact
              variant="secondary"
              label={t('trips.saveDraft')}
              onPress={() => saveDraft(form)}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
