import {useTranslation} from 'react-i18next';
import {Button} from '../buttons/Button';
import {AppText} from '../text/AppText';
import {BottomSheet} from './BottomSheet';

/** @typedef {{title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}} Question */

/** @param {Question & {onAnswer: (isConfirmed: boolean) => void}} props Other props go to `BottomSheet`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
  ...sheetProps
}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
      {...sheetProps}>
      <AppText color="muted">{message}</AppText>
    </BottomSheet>
  );
}
