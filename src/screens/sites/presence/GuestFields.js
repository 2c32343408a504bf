import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {BirthDateField} from '@components/forms/BirthDateField';
import {ChoiceField} from '@components/forms/ChoiceField';
import {TextField} from '@components/forms/TextField';
import {Columns} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';

const KIND_ICONS = {
  subcontractor: 'account-hard-hat-outline',
  visitor: 'badge-account-outline',
};
const CREW_FIELDS = ['orgNumber', 'birthDate', 'hmsCardNumber'];

export function GuestFields() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const bindField = name => ({name, label: t(`sites.fields.${name}`)});
  // A field with a value stays visible, so that its error cannot be hidden.
  const hasCrewFields =
    values.kind === 'subcontractor' || CREW_FIELDS.some(name => values[name]);
  return (
    <>
      <ChoiceField
        isLabelHidden
        hasIconsOnTop
        name="kind"
        label={t('sites.guest.kind')}
        options={Object.entries(KIND_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`sites.kinds.${value}`),
        }))}
      />
      <TextField
        name="name"
        label={t('sites.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField {...bindField('phone')} inputMode="tel" />
      <TextField {...bindField('employer')} autoCapitalize="words" />
      {hasCrewFields && (
        <>
          <TextField {...bindField('orgNumber')} inputMode="numeric" />
          <Columns>
            <BirthDateField />
            <TextField {...bindField('hmsCardNumber')} inputMode="numeric" />
          </Columns>
          <AppText variant="caption" color="muted">
            {t('sites.guest.crewFieldsHint')}
          </AppText>
        </>
      )}
    </>
  );
}
