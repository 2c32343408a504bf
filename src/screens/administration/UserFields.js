import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {BirthDateField} from '@components/forms/BirthDateField';
import {ChoiceField} from '@components/forms/ChoiceField';
import {DateField} from '@components/forms/DateField';
import {EmailField, NumberField, TextField} from '@components/forms/TextField';
import {Columns} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {ROLES} from '@domain/roles';
import {LANGUAGE_OPTIONS} from '@screens/settings/LanguageChoice';

const ROLE_ICONS = {
  worker: 'account-hard-hat-outline',
  supervisor: 'account-supervisor-outline',
  admin: 'shield-account-outline',
};

export function UserFields({isNew}) {
  const {t} = useTranslation();
  const {role} = useFormikContext().values;
  const bindField = name => ({name, label: t(`users.fields.${name}`)});
  return (
    <>
      <TextField
        {...bindField('name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField {...bindField('email')} hint={t('users.emailHint')} />
      <TextField {...bindField('phone')} inputMode="tel" />
      <ChoiceField
        {...bindField('role')}
        hasIconsOnTop
        hint={t(`users.roleHints.${role}`)}
        options={ROLES.map(value => ({
          value,
          label: t(`roles.${value}`),
          icon: ROLE_ICONS[value],
        }))}
      />
      <Columns>
        <TextField
          {...bindField('employeeNumber')}
          placeholder={isNew ? t('users.automatic') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField {...bindField('contractHoursPerDay')} />
      </Columns>
      <AppText variant="caption" color="muted">
        {t('users.contractHint')}
      </AppText>
      {!isNew && (
        <DateField
          {...bindField('contractStartsOn')}
          isClearable
          placeholder={t('users.fromToday')}
          hint={t('users.contractChangeHint')}
        />
      )}
      <Columns>
        <BirthDateField />
        <TextField {...bindField('hmsCardNumber')} inputMode="numeric" />
      </Columns>
      <AppText variant="caption" color="muted">
        {t('users.crewListHint')}
      </AppText>
      <ChoiceField {...bindField('language')} options={LANGUAGE_OPTIONS} />
    </>
  );
}
