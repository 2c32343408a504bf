import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {EmailField, TextField} from '@components/forms/TextField';
import {
  emailAddress,
  newPassword,
  passwordCode,
} from '@domain/accounts/credentials';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {resetPassword} from '@redux/accounts/passwords';
import {NewPasswordField} from './NewPasswordField';
import {AUTH_ROUTES} from './routes';

const schema = yup.object({
  email: emailAddress,
  code: passwordCode,
  password: newPassword,
});

/** Takes the code of an invitation or a reset. */
export function PasswordCodeScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const {email, isRequested} = route.params;

  const submitCode = async values => {
    await dispatch(resetPassword(values));
    if (user) {
      navigation.popToTop();
    }
  };
  return (
    <FormScreen
      title={t('auth.choosePassword')}
      initialValues={{email, code: '', password: ''}}
      schema={schema}
      onSubmit={submitCode}
      footer={<SubmitButton label={t('auth.saveAndSignIn')} />}>
      {({values}) => (
        <>
          <Banner
            tone="info"
            icon="email-outline"
            message={t(isRequested ? 'auth.codeRequested' : 'auth.codeHint')}
          />
          <EmailField
            name="email"
            label={t('auth.email')}
            autoComplete="username"
          />
          <TextField
            name="code"
            label={t('auth.code')}
            placeholder={t('auth.codePlaceholder')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <NewPasswordField />
          <Button
            variant="text"
            label={t('auth.needNewCode')}
            onPress={() =>
              navigation.popTo(AUTH_ROUTES.forgotPassword, {
                email: values.email,
              })
            }
          />
        </>
      )}
    </FormScreen>
  );
}
