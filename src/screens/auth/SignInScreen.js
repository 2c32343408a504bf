import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {Form, FormError, SubmitButton} from '@components/forms/Form';
import {EmailField, PasswordField} from '@components/forms/TextField';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {requiredText} from '@domain/validation';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {signIn} from '@redux/session';
import {BrandLayout} from './BrandLayout';
import {LanguageButton} from './LanguageButton';
import {AUTH_ROUTES} from './routes';

const schema = yup.object({
  email: requiredText,
  password: yup.string().required(),
});

/** Signs in, or signs the current user in again after their session has expired. */
export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const user = useCurrentUser();

  const submitCredentials = async credentials => {
    await dispatch(signIn(credentials));
    if (user) {
      navigation.goBack();
    }
  };
  return (
    <Form
      initialValues={{email: user?.email ?? '', password: ''}}
      schema={schema}
      onSubmit={submitCredentials}>
      {({submitForm, values: {email}}) => (
        <BrandLayout title={t(user ? 'auth.signInAgain' : 'auth.signIn')}>
          {user && <Banner tone="info" message={t('auth.dataKept')} />}
          <EmailField
            name="email"
            label={t('auth.email')}
            autoComplete="username"
          />
          <PasswordField
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <FormError />
          <SubmitButton label={t('auth.signIn')} />
          <Row wraps gap="none">
            <Button
              isFlexible
              variant="text"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate(AUTH_ROUTES.forgotPassword, {email})
              }
            />
            <Button
              isFlexible
              variant="text"
              label={t('auth.haveCode')}
              onPress={() =>
                navigation.navigate(AUTH_ROUTES.passwordCode, {email})
              }
            />
          </Row>
          {user ? (
            <Button
              variant="text"
              label={t('auth.notNow')}
              onPress={() => navigation.goBack()}
            />
          ) : (
            <>
              <AppText variant="caption" color="muted" align="center">
                {t('auth.noAccount')}
              </AppText>
              <LanguageButton />
            </>
          )}
        </BrandLayout>
      )}
    </Form>
  );
}
