import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {Banner} from '@components/feedback/Banner';
import {SectionHeader} from '@components/layout/SectionHeader';
import {useFormat} from '@hooks/useFormat';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {updateUser} from '@redux/administration/users';
import {MailUnconfiguredBanner} from './MailUnconfiguredBanner';
import {SetPasswordSheet} from './SetPasswordSheet';
import {useInvitations} from './useInvitations';

function Invitation({user}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const {pendingUsers, isMailUnconfigured, inviteUsers} = useInvitations();
  const pendingUser = pendingUsers.find(({userId}) => userId === user.id);
  if (!pendingUser) {
    return null;
  }
  if (isMailUnconfigured) {
    return <MailUnconfiguredBanner />;
  }
  const {invitedAt} = pendingUser;
  return (
    <>
      <Banner
        tone={invitedAt ? 'info' : 'warning'}
        message={
          invitedAt
            ? t('users.invitedAt', {time: formatRelativeDateTime(invitedAt)})
            : t('users.cannotSignIn')
        }
      />
      <Button
        isCompact
        variant="secondary"
        icon="email-outline"
        label={t(invitedAt ? 'users.inviteAgain' : 'users.invite')}
        onPress={() => inviteUsers([user.id])}
      />
    </>
  );
}

/** What an administrator can do with another user's access to the app. */
export function AccountActions({user}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isSettingPassword, setIsSettingPassword] = useState(false);

  const enableUser = async () => {
    await dispatch(updateUser(user.id, {active: true}));
    showToast(t('users.enabled'));
  };
  const confirmDisable = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('users.disableTitle', {name: user.name}),
      message: t('users.disableMessage'),
      confirmLabel: t('users.disable'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(updateUser(user.id, {active: false}));
      showToast(t('users.disabled'));
    }
  };
  if (!user.active) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="account-check-outline"
        label={t('users.enable')}
        onPress={enableUser}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('users.access')} />
      <Invitation user={user} />
      <RowGroup>
        <ListRow
          leading={<AccentIcon icon="key-outline" accent="administration" />}
          title={t('users.setPassword')}
          subtitle={t('users.setPasswordSummary')}
          onPress={() => setIsSettingPassword(true)}
        />
        <ListRow
          leading={
            <AccentIcon icon="account-off-outline" accent="deviations" />
          }
          title={t('users.disable')}
          subtitle={t('users.disableSummary')}
          onPress={confirmDisable}
        />
      </RowGroup>
      {isSettingPassword && (
        <SetPasswordSheet
          user={user}
          onClosed={() => setIsSettingPassword(false)}
        />
      )}
    </>
  );
}
