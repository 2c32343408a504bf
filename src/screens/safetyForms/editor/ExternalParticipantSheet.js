import {useTranslation} from 'react-i18next';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TextField} from '@components/forms/TextField';
import {AppText} from '@components/text/AppText';
import {externalParticipantSchema} from '@domain/safetyForms/formValues';
import {createId} from '@utils/ids';

export function ExternalParticipantSheet({defaultEmployer, onAdd, onClosed}) {
  const {t} = useTranslation();
  return (
    <FormSheet
      title={t('safetyForms.external')}
      initialValues={{name: '', employer: defaultEmployer}}
      schema={externalParticipantSchema}
      onSubmit={person => onAdd({id: createId(), ...person})}
      onClosed={onClosed}
      footer={<SubmitButton icon="plus" label={t('common.add')} />}>
      <AppText color="muted">{t('safetyForms.externalHint')}</AppText>
      <TextField
        name="name"
        label={t('users.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="employer"
        label={t('safetyForms.employer')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
