import {useTranslation} from 'react-i18next';
import {useRecord, useRecordsQuery} from '@redux/records';
import {Select} from './Select';

/** Picks an active user of the company. It works for every role. Props go to `Select`. */
export function EmployeeSelect(props) {
  const {t} = useTranslation();
  const {data: users = []} = useRecordsQuery({
    entity: 'user',
    status: 'active',
  });
  const selected = useRecord('user', props.value);
  return (
    <Select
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
