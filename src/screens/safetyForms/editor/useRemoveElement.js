import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@providers/ConfirmationProvider';

/**
 * Returns a function that asks `title`, removes the element at an index from the list in `field`,
 * and resolves to whether it did.
 */
export function useRemoveElement(field, title) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return async removedIndex => {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('common.cannotUndo'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      field.setValue(field.value.filter((_, index) => index !== removedIndex));
    }
    return isConfirmed;
  };
}
