import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  createGuestFormSchema,
  toGuest,
  toGuestFormValues,
} from '@domain/sites/guestForm';
import {useToday} from '@hooks/useNow';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';
import {checkInPeople} from '@redux/sites/checkIns';
import {createId} from '@utils/ids';
import {SITE_ROUTES} from '../routes';
import {GuestFields} from './GuestFields';

/** With `siteId` the guest is new, and saving checks them in there. */
function GuestForm({guest, siteId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveAndGoBack = useSaveAndGoBack();
  const today = useToday();

  const checkInGuest = async values => {
    const people = [{guestId: values.id}];
    await dispatch(checkInPeople(siteId, people, [toGuest(values)]));
    showToast(t('sites.people.checkedIn', {count: 1}));
    navigation.popTo(SITE_ROUTES.detail, {siteId});
  };
  const saveGuest = values =>
    saveAndGoBack(saveRecord('guest', toGuest(values)), t('common.saved'));
  return (
    <FormScreen
      title={t(siteId ? 'sites.guest.add' : 'sites.guest.edit')}
      draftKey={`guest/${siteId ? 'new' : guest.id}`}
      initialValues={toGuestFormValues(guest)}
      schema={createGuestFormSchema(today)}
      onSubmit={siteId ? checkInGuest : saveGuest}
      footer={
        <SubmitButton
          icon="check"
          label={t(siteId ? 'sites.guest.submit' : 'common.save')}
        />
      }>
      <GuestFields />
    </FormScreen>
  );
}

export function GuestFormScreen({route}) {
  const {t} = useTranslation();
  const {guestId, siteId, name} = route.params;
  const [newId] = useState(createId);
  return guestId ? (
    <RecordBoundary entity="guest" id={guestId} title={t('sites.guest.edit')}>
      {guest => <GuestForm guest={guest} />}
    </RecordBoundary>
  ) : (
    <GuestForm guest={{id: newId, name}} siteId={siteId} />
  );
}
