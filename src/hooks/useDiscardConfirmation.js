import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@providers/ConfirmationProvider';

/** @returns {import('@components/bottomSheets/ConfirmationSheet').Question} */
export function useDiscardQuestion() {
  const {t} = useTranslation();
  return {
    title: t('drafts.discardTitle'),
    message: t('drafts.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
}

/** Returns a function that asks whether to discard a draft, and resolves to the answer. */
export function useDiscardConfirmation() {
  const question = useDiscardQuestion();
  const requestConfirmation = useConfirmation();
  return () => requestConfirmation(question);
}
