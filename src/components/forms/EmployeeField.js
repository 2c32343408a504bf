import {useTranslation} from 'react-i18next';
import {useRecord, useRecordsQuery} from '@redux/records';
import {useFormField} from './FieldFrame';
import {SelectField} from './SelectField';

/** Picks an active user of the company. It works for every role. */
export function EmployeeField({name, ...props}) {
  const {t} = useTranslation();
  const {data: users = []} = useRecordsQuery({
    entity: 'user',
    status: 'active',
  });
  const selected = useRecord('user', useFormField(name).value);
  return (
    <SelectField
      name={name}
      options={users.map(user => ({
        value: user.id,
        label: user.name,
        description: t(`roles.${user.role}`),
      }))}
      valueLabel={selected?.name}
      searchPlaceholder={t('common.searchEmployees')}
      {...props}
    />
  );
}
