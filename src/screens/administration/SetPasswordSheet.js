import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {AppText} from '@components/text/AppText';
import {newPassword} from '@domain/accounts/credentials';
import {useToast} from '@providers/ToastProvider';
import {updateUser} from '@redux/administration/users';
import {NewPasswordField} from '@screens/auth/NewPasswordField';

const schema = yup.object({password: newPassword});

export function SetPasswordSheet({user, onClosed}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  const savePassword = async ({password}) => {
    await dispatch(updateUser(user.id, {password}));
    showToast(t('auth.passwordSaved'));
  };
  return (
    <FormSheet
      title={t('users.setPassword')}
      initialValues={{password: ''}}
      schema={schema}
      onSubmit={savePassword}
      onClosed={onClosed}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <AppText color="muted">
        {t('users.setPasswordHint', {name: user.name, email: user.email})}
      </AppText>
      {/* The phone must not offer to store someone else's password as the administrator's. */}
      <NewPasswordField autoComplete="off" />
    </FormSheet>
  );
}
