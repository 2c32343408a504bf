import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {discardItem} from '@redux/outbox';

/** Asks, then discards a failed outbox item. Other props go to `Button`. */
export function DiscardItemButton({item, ...buttonProps}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardItem(item));
    }
  };
  return (
    <Button
      label={t('common.discard')}
      onPress={confirmDiscard}
      {...buttonProps}
    />
  );
}
