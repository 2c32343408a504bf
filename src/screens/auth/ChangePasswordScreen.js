import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {Banner} from '@components/feedback/Banner';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {PasswordField} from '@components/forms/TextField';
import {newPassword} from '@domain/accounts/credentials';
import {useToast} from '@providers/ToastProvider';
import {changePassword} from '@redux/accounts/passwords';
import {ConnectionBanner} from '@screens/administration/ConnectionBanner';
import {NewPasswordField} from './NewPasswordField';

const schema = yup.object({
  currentPassword: yup.string().required(),
  password: newPassword,
});

export function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  const savePassword = async values => {
    await dispatch(changePassword(values));
    showToast(t('auth.passwordSaved'));
    navigation.goBack();
  };
  return (
    <FormScreen
      title={t('auth.changePassword')}
      initialValues={{currentPassword: '', password: ''}}
      schema={schema}
      onSubmit={savePassword}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <ConnectionBanner />
      <PasswordField
        name="currentPassword"
        label={t('auth.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField />
      <Banner tone="neutral" message={t('auth.otherPhonesHint')} />
    </FormScreen>
  );
}
