import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {EmployeeSelect} from '@components/inputs/EmployeeSelect';
import {useRecordsById} from '@redux/records';
import {ExternalParticipantSheet} from './ExternalParticipantSheet';

function ParticipantRow({name, employer, onRemove}) {
  const {t} = useTranslation();
  return (
    <ListRow
      isFlush
      leading={<Avatar name={name} />}
      title={name}
      subtitle={employer}
      trailing={
        <IconButton
          icon="close"
          size={22}
          color="muted"
          label={t('safetyForms.removeParticipant', {name})}
          onPress={onRemove}
        />
      }
    />
  );
}

export function ParticipantsField() {
  const {t} = useTranslation();
  const employees = useFormField('participantIds');
  const externals = useFormField('externalParticipants');
  const [isAddingExternal, setIsAddingExternal] = useState(false);
  const usersById = useRecordsById('user', employees.value);
  const removeElement = (field, removed) =>
    field.setValue(field.value.filter(element => element !== removed));
  return (
    <FieldFrame field={employees} label={t('safetyForms.participants')}>
      <EmployeeSelect
        isMultiple
        icon="account-multiple-plus-outline"
        label={t('safetyForms.participants')}
        placeholder={t('safetyForms.addEmployees')}
        valueLabel=""
        value={employees.value}
        onChange={employees.setValue}
      />
      <FieldFrame field={externals}>
        {employees.value.map(userId => (
          <ParticipantRow
            key={userId}
            name={usersById[userId]?.name}
            onRemove={() => removeElement(employees, userId)}
          />
        ))}
        {externals.value.map(person => (
          <ParticipantRow
            key={person.id}
            name={person.name}
            employer={person.employer}
            onRemove={() => removeElement(externals, person)}
          />
        ))}
        <Button
          isCompact
          variant="secondary"
          icon="account-plus-outline"
          label={t('safetyForms.addExternal')}
          onPress={() => setIsAddingExternal(true)}
        />
      </FieldFrame>
      {isAddingExternal && (
        <ExternalParticipantSheet
          defaultEmployer={externals.value.at(-1)?.employer ?? ''}
          onAdd={person => externals.setValue([...externals.value, person])}
          onClosed={() => setIsAddingExternal(false)}
        />
      )}
    </FieldFrame>
  );
}
