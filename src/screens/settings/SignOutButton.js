import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {countDrafts} from '@redux/drafts';
import {countUnsyncedRecords} from '@redux/outbox';
import {signOut} from '@redux/session';

export function SignOutButton() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();

  const confirmSignOut = async () => {
    const unsyncedCount = dispatch(countUnsyncedRecords());
    const draftCount = await dispatch(countDrafts());
    const warnings = [
      unsyncedCount > 0 &&
        t('settings.unsyncedWarning', {count: unsyncedCount}),
      draftCount > 0 && t('settings.draftWarning', {count: draftCount}),
    ].filter(Boolean);
    const losesWork = warnings.length > 0;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: losesWork ? warnings.join(' ') : t('settings.signOutMessage'),
      confirmLabel: t(
        losesWork ? 'settings.deleteAndSignOut' : 'settings.signOut',
      ),
      isDestructive: losesWork,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
  return (
    <Button
      variant="dangerText"
      icon="logout"
      label={t('settings.signOut')}
      onPress={confirmSignOut}
    />
  );
}
