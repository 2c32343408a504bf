import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {useFormField} from '@components/forms/FieldFrame';
import {TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {Stack} from '@components/layout/Stack';
import {appendSentence} from '@domain/deviations/forms';
import {isBlank} from '@domain/text';

function listPresets(t, presetsKey) {
  return Object.values(t(presetsKey, {returnObjects: true}));
}

/** An empty title offers the presets of the chosen type in two lines, the most common ones first. */
export function TitleField() {
  const {t} = useTranslation();
  const {value, setValue} = useFormField('title');
  const type = useFormField('type').value;
  const label = t(
    type === 'hazard'
      ? 'deviations.hazardQuestion'
      : 'deviations.eventQuestion',
  );
  const presets = listPresets(t, `deviations.titlePresets.${type}`);
  return (
    <Stack gap="sm">
      <TextField
        name="title"
        label={label}
        placeholder={t('deviations.typeOrChoose')}
        trailing={
          !isBlank(value) && (
            <IconButton
              icon="close-circle"
              size={20}
              color="muted"
              label={t('deviations.clearTitle')}
              onPress={() => setValue('')}
            />
          )
        }
      />
      {isBlank(value) &&
        [0, 1].map(lineIndex => (
          <SuggestionChips
            key={`${type}/${lineIndex}`}
            suggestions={presets.filter((_, index) => index % 2 === lineIndex)}
            onSelect={setValue}
          />
        ))}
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
