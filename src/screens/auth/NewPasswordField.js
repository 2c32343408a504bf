import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '@components/forms/TextField';

/** The form's last field, `password`. Its return key submits. */
export function NewPasswordField(props) {
  const {t} = useTranslation();
  const {submitForm} = useFormikContext();
  return (
    <PasswordField
      name="password"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={submitForm}
      {...props}
    />
  );
}
