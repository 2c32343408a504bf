import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@providers/ConfirmationProvider';

/** Returns a function that resolves to whether a reading may be saved. It asks if the reading is lower than the last. */
export function useReadingConfirmation() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return async (hours, lastHours) =>
    hours < lastHours
      ? requestConfirmation({
          title: t('checklists.lowerReading.title'),
          message: t('checklists.lowerReading.message', {hours, lastHours}),
          confirmLabel: t('checklists.lowerReading.confirm'),
          cancelLabel: t('checklists.lowerReading.cancel'),
        })
      : true;
}
