import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {CheckboxField} from '@components/forms/CheckboxField';
import {DateField} from '@components/forms/DateField';
import {PhotoField} from '@components/forms/PhotoField';
import {SelectField} from '@components/forms/SelectField';
import {TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {
  CERTIFICATE_PRESETS,
  getSuggestedExpiry,
} from '@domain/certificates/certificateForm';
import {useSuggestedValue} from '@hooks/useSuggestedValue';
import {useOperatorClassOptions} from './useOperatorClassOptions';

/** `outdatedPhotoKey` is the photo of the card that a renewal replaces. */
export function CertificateFields({outdatedPhotoKey}) {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext();
  const classOptions = useOperatorClassOptions();
  useSuggestedValue('expiresOn', getSuggestedExpiry(values));
  const isForMachine = Boolean(values.machineId);
  const presets = Object.entries(
    CERTIFICATE_PRESETS[isForMachine ? 'machine' : 'person'],
  ).map(([key, preset]) => ({
    ...preset,
    name: t(`certificates.presets.${key}`),
  }));
  const applyPreset = name =>
    setValues({...values, ...presets.find(preset => preset.name === name)});
  return (
    <>
      <TextField
        name="name"
        label={t(isForMachine ? 'common.name' : 'certificates.courseName')}
      />
      <SuggestionChips
        suggestions={presets.map(preset => preset.name)}
        onSelect={applyPreset}
      />
      {isForMachine ? (
        <CheckboxField
          name="isInspection"
          label={t('certificates.isInspection')}
          hint={t('certificates.isInspectionHint')}
        />
      ) : (
        <SelectField
          isMultiple
          name="operatorClasses"
          label={t('certificates.operatorClasses')}
          hint={t('certificates.operatorClassesHint')}
          options={classOptions}
          valueLabel={values.operatorClasses.join(', ')}
          placeholder={t('certificates.noClass')}
        />
      )}
      <DateField name="issuedOn" label={t('certificates.issuedOn')} />
      <DateField
        isClearable
        name="expiresOn"
        label={t('certificates.expiresOn')}
        placeholder={
          values.isInspection ? undefined : t('certificates.noExpiry')
        }
        hint={values.expiresOn && t('certificates.alertHint')}
      />
      <PhotoField
        name="photoKey"
        label={t('certificates.photo')}
        hint={
          values.photoKey === outdatedPhotoKey &&
          t('certificates.renewalPhotoHint')
        }
      />
      <TextField
        name="issuer"
        label={t('certificates.issuer')}
        autoCapitalize="words"
      />
      <TextField
        name="number"
        label={t('certificates.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
