import {useTranslation} from 'react-i18next';
import {useFormField} from '@components/forms/FieldFrame';
import {TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {Stack} from '@components/layout/Stack';
import {DEVIATION_TYPES} from '@domain/deviations/deviation';
import {appendSentence} from '@domain/deviations/forms';
import {isBlank} from '@domain/text';

function listPresets(t, presetsKey) {
  return Object.values(t(presetsKey, {returnObjects: true}));
}

/** A preset replaces the title, so the presets are hidden once the user has typed their own. */
export function TitleField() {
  const {t} = useTranslation();
  const {value, setValue} = useFormField('title');
  const selectedType = useFormField('type').value;
  const listTitles = type => listPresets(t, `deviations.titlePresets.${type}`);
  const isPreset = DEVIATION_TYPES.flatMap(listTitles).includes(value);
  return (
    <Stack gap="sm">
      <TextField
        name="title"
        label={t(
          selectedType === 'hazard'
            ? 'deviations.hazardQuestion'
            : 'deviations.eventQuestion',
        )}
        placeholder={t('deviations.typeOrChoose')}
      />
      {(isBlank(value) || isPreset) && (
        <SuggestionChips
          key={selectedType}
          suggestions={listTitles(selectedType).filter(
            title => title !== value,
          )}
          onSelect={setValue}
        />
      )}
    </Stack>
  );
}

/** A paragraph to which the sentences under `presetsKey` are added with one tap each. */
export function SentenceField({name, presetsKey, ...fieldProps}) {
  const {t} = useTranslation();
  const {value, setValue} = useFormField(name);
  return (
    <Stack gap="sm">
      <TextField
        multiline
        name={name}
        placeholder={t('deviations.typeOrChoose')}
        {...fieldProps}
      />
      <SuggestionChips
        key={presetsKey}
        suggestions={listPresets(t, presetsKey).filter(
          sentence => !value.includes(sentence),
        )}
        onSelect={sentence => setValue(appendSentence(value, sentence))}
      />
    </Stack>
  );
}

export function ImmediateActionField() {
  const {t} = useTranslation();
  return (
    <SentenceField
      name="immediateAction"
      label={t('deviations.immediateActionQuestion')}
      presetsKey={`deviations.actionPresets.${useFormField('type').value}`}
    />
  );
}

export function CorrectiveActionField() {
  const {t} = useTranslation();
  return (
    <SentenceField
      name="correctiveAction"
      label={t('deviations.correctiveAction')}
      placeholder={t('deviations.correctiveActionHint')}
      presetsKey="deviations.correctivePresets"
    />
  );
}
