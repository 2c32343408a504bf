import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {CheckboxField} from '@components/forms/CheckboxField';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  createUserFormSchema,
  getChangedUserFields,
  NEW_USER,
  toUserFormValues,
} from '@domain/accounts/userForm';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useToast} from '@providers/ToastProvider';
import {createUser, updateUser} from '@redux/administration/users';
import {ConnectionBanner} from './ConnectionBanner';
import {ADMINISTRATION_ROUTES} from './routes';
import {useInvitations} from './useInvitations';
import {UserFields} from './UserFields';

function NewUserForm({schema}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const {formatNumberInput} = useFormat();
  const {isMailUnconfigured, inviteUsers} = useInvitations();

  const saveUser = async ({sendsInvitation, ...values}) => {
    const {id: userId} = await dispatch(
      createUser(getChangedUserFields(values)),
    );
    if (!sendsInvitation || isMailUnconfigured) {
      showToast(t('common.saved'));
      navigation.replace(ADMINISTRATION_ROUTES.user, {userId});
      return;
    }
    // The user exists by now, so the form must close even if the invitation fails.
    await inviteUsers([userId]).catch(() =>
      showToast(t('users.savedWithoutInvitation'), 'danger'),
    );
    navigation.goBack();
  };
  return (
    <FormScreen
      title={t('users.new')}
      draftKey="user/new"
      initialValues={{
        ...toUserFormValues(NEW_USER, formatNumberInput),
        sendsInvitation: true,
      }}
      schema={schema}
      onSubmit={saveUser}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <ConnectionBanner />
      <UserFields isNew />
      {!isMailUnconfigured && (
        <CheckboxField
          name="sendsInvitation"
          label={t('users.invite')}
          hint={t('users.invitationHint')}
        />
      )}
    </FormScreen>
  );
}

function EditUserForm({user, schema}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const {formatNumberInput} = useFormat();
  const isOwnAccount = useCurrentUser().id === user.id;
  const initialValues = toUserFormValues(user, formatNumberInput);

  const saveUser = async ({originalValues, ...values}) => {
    const {role} = await dispatch(
      updateUser(
        user.id,
        getChangedUserFields(values, schema.cast(originalValues)),
      ),
    );
    showToast(t('common.saved'));
    if (isOwnAccount && role !== 'admin') {
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  };
  return (
    <FormScreen
      title={t('users.edit')}
      draftKey={`user/${user.id}`}
      initialValues={{...initialValues, originalValues: initialValues}}
      schema={schema}
      onSubmit={saveUser}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <ConnectionBanner />
      <UserFields />
    </FormScreen>
  );
}

export function UserFormScreen({route}) {
  const {t} = useTranslation();
  const schema = createUserFormSchema(useToday());
  const userId = route.params?.userId;
  if (!userId) {
    return <NewUserForm schema={schema} />;
  }
  return (
    <RecordBoundary entity="user" id={userId} title={t('users.edit')}>
      {user => <EditUserForm user={user} schema={schema} />}
    </RecordBoundary>
  );
}
