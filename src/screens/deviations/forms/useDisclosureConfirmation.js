import {useTranslation} from 'react-i18next';
import {isIncident} from '@domain/deviations/deviation';
import {useConfirmation} from '@providers/ConfirmationProvider';

/**
 * Returns a function that resolves to whether `next` may replace `current`.
 * It asks the user if that would make an incident readable by everyone.
 */
export function useDisclosureConfirmation() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return async (current, next) =>
    !isIncident(current) ||
    isIncident(next) ||
    requestConfirmation({
      title: t('deviations.disclosure.title'),
      message: t('deviations.disclosure.message'),
      confirmLabel: t('deviations.disclosure.confirm'),
      isDestructive: true,
    });
}
