import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';

/** Archives an active machine, or restores an archived one. */
export function ArchiveButton({machine}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const saveAndGoBack = useSaveAndGoBack();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const archiveMachine = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('machines.archive.title', {name: machine.name}),
      message: t('machines.archive.message'),
      confirmLabel: t('machines.archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndGoBack(
        saveRecord('machine', {...machine, status: 'archived'}),
        t('machines.archive.archived'),
      );
    }
  };
  const restoreMachine = async () => {
    await dispatch(saveRecord('machine', {...machine, status: 'active'}));
    showToast(t('machines.archive.restored'));
  };
  return machine.status === 'archived' ? (
    <Button
      variant="secondary"
      icon="archive-arrow-up-outline"
      label={t('machines.archive.restore')}
      onPress={restoreMachine}
    />
  ) : (
    <Button
      variant="dangerText"
      icon="archive-outline"
      label={t('machines.archive.action')}
      onPress={archiveMachine}
    />
  );
}
