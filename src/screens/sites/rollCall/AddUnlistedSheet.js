import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {ChoiceField} from '@components/forms/ChoiceField';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {toIsoString} from '@domain/calendar';
import {matchesSearch} from '@domain/text';
import {requiredText} from '@domain/validation';
import {useServices} from '@providers/ServicesProvider';
import {useRecordsQuery} from '@redux/records';
import {listDistinct} from '@utils/collections';
import {createId} from '@utils/ids';

const MAX_SUGGESTION_COUNT = 8;

const schema = yup.object({name: requiredText, isAccounted: yup.boolean()});

/** Adds someone who was not checked in. A `name` that matches a user also sets `id` and `phone`. */
export function AddUnlistedSheet({rollCall, onAdd, onClosed}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {data: users = []} = useRecordsQuery({
    entity: 'user',
    status: 'active',
  });
  const listedIds = new Set(rollCall.people.map(person => person.id));
  const unlistedUsers = users.filter(user => !listedIds.has(user.id));

  const addPerson = ({name, isAccounted}) => {
    const user = unlistedUsers.find(unlisted => unlisted.name === name);
    onAdd({
      id: user?.id ?? createId(),
      name,
      phone: user?.phone,
      accountedAt: isAccounted ? toIsoString(clock.now()) : undefined,
    });
  };
  return (
    <FormSheet
      title={t('sites.rollCall.add')}
      initialValues={{name: '', isAccounted: false}}
      schema={schema}
      onSubmit={addPerson}
      onClosed={onClosed}
      footer={<SubmitButton icon="plus" label={t('common.add')} />}>
      {({values, setFieldValue}) => (
        <>
          <TextField
            name="name"
            label={t('sites.fields.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <SuggestionChips
            suggestions={listDistinct(unlistedUsers.map(user => user.name))
              .filter(name => matchesSearch(values.name, name))
              .slice(0, MAX_SUGGESTION_COUNT)}
            onSelect={name => setFieldValue('name', name)}
          />
          <ChoiceField
            name="isAccounted"
            label={t('common.status')}
            options={[
              {
                value: false,
                label: t('sites.rollCall.missing'),
                icon: 'account-alert-outline',
                tone: 'danger',
              },
              {
                value: true,
                label: t('sites.rollCall.accounted'),
                icon: 'check',
                tone: 'success',
              },
            ]}
          />
        </>
      )}
    </FormSheet>
  );
}
