import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {EmailField} from '@components/forms/TextField';
import {AppText} from '@components/text/AppText';
import {emailAddress} from '@domain/accounts/credentials';
import {requestPasswordCode} from '@redux/accounts/passwords';
import {AUTH_ROUTES} from './routes';

const schema = yup.object({email: emailAddress});

export function ForgotPasswordScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();

  const requestCode = async ({email}) => {
    await dispatch(requestPasswordCode({email, language: i18n.language}));
    navigation.navigate(AUTH_ROUTES.passwordCode, {email, isRequested: true});
  };
  return (
    <FormScreen
      title={t('auth.forgotPassword')}
      initialValues={{email: route.params.email}}
      schema={schema}
      onSubmit={requestCode}
      footer={<SubmitButton icon="email-outline" label={t('auth.sendCode')} />}>
      {({submitForm}) => (
        <>
          <AppText color="muted">{t('auth.forgotPasswordHint')}</AppText>
          <EmailField
            name="email"
            label={t('auth.email')}
            hint={t('auth.noMailHint')}
            autoComplete="username"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormScreen>
  );
}
