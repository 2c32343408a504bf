import {useTranslation} from 'react-i18next';
import {TextField} from './TextField';

/** Its value is the typed text, which `createBirthDateSchema` casts. A calendar would start decades away. */
export function BirthDateField(props) {
  const {t} = useTranslation();
  return (
    <TextField
      name="birthDate"
      label={t('users.fields.birthDate')}
      placeholder={t('users.birthDateFormat')}
      inputMode="decimal"
      {...props}
    />
  );
}
