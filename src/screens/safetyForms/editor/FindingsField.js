import {useTranslation} from 'react-i18next';
import {useFormField} from '@components/forms/FieldFrame';
import {PhotoListField} from '@components/forms/PhotoField';
import {TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {createFinding} from '@domain/safetyForms/formValues';
import {getPhrases} from '@domain/safetyForms/phrases';
import {CardListField} from './CardListField';

function FindingFields({name}) {
  const {t, i18n} = useTranslation();
  const description = useFormField(`${name}.description`);
  return (
    <>
      <TextField
        multiline
        name={`${name}.description`}
        label={t('safetyForms.findingDescription')}
      />
      {description.value === '' && (
        <SuggestionChips
          isInCard
          suggestions={Object.values(getPhrases(i18n.language).findings)}
          onSelect={description.setValue}
        />
      )}
      <PhotoListField name={`${name}.photoKeys`} />
      <TextField
        multiline
        name={`${name}.measures`}
        label={t('safetyForms.measures')}
        placeholder={t('safetyForms.findingMeasuresPlaceholder')}
      />
    </>
  );
}

export function FindingsField() {
  const {t} = useTranslation();
  return (
    <CardListField
      name="findings"
      label={t('safetyForms.findings')}
      addLabel={t('safetyForms.addFinding')}
      removeTitle={t('safetyForms.removeFindingTitle')}
      getCardTitle={number => t('safetyForms.findingNumber', {number})}
      createElement={createFinding}
      renderFields={name => <FindingFields name={name} />}
    />
  );
}
