import {useTranslation} from 'react-i18next';
import {TextField} from '@components/forms/TextField';
import {createAgendaItem} from '@domain/safetyForms/formValues';
import {CardListField} from './CardListField';

export function AgendaField() {
  const {t} = useTranslation();
  return (
    <CardListField
      name="agenda"
      label={t('safetyForms.agenda')}
      addLabel={t('safetyForms.addAgendaItem')}
      removeTitle={t('safetyForms.removeAgendaItemTitle')}
      getCardTitle={number => t('safetyForms.agendaItemNumber', {number})}
      createElement={createAgendaItem}
      renderFields={name => (
        <>
          <TextField name={`${name}.topic`} label={t('safetyForms.topic')} />
          <TextField
            multiline
            name={`${name}.minutes`}
            label={t('safetyForms.minutes')}
            placeholder={t('safetyForms.minutesPlaceholder')}
          />
        </>
      )}
    />
  );
}
