import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@providers/ConfirmationProvider';

/** Returns a function that asks whether to discard a draft, and resolves to the answer. */
export function useDiscardConfirmation() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}
