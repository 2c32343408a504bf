import {useTranslation} from 'react-i18next';
import {useDeleteRecord} from '@hooks/useDeleteRecord';
import {IconButton} from './IconButton';

/** A header action that deletes `record`. The other props are the arguments of `useDeleteRecord`. */
export function DeleteButton({entity, record, title, screenCount}) {
  const {t} = useTranslation();
  const confirmDelete = useDeleteRecord(entity, title, screenCount);
  return (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('common.delete')}
      onPress={() => confirmDelete(record)}
    />
  );
}
