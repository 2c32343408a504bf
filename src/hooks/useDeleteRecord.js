import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {deleteDraft} from '@redux/drafts';
import {deleteRecord} from '@redux/records';

/**
 * Returns a function that asks `title`, deletes a record and its draft `<entity>/<id>`,
 * and closes the top `screenCount` screens.
 */
export function useDeleteRecord(entity, title, screenCount = 1) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  return async record => {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord(entity, record));
      navigation.pop(screenCount);
      showToast(t('common.deleted'));
      await dispatch(deleteDraft(`${entity}/${record.id}`));
    }
  };
}
