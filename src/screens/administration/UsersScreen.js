import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {AppText} from '@components/text/AppText';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {MailUnconfiguredBanner} from './MailUnconfiguredBanner';
import {ConnectionBanner} from './ConnectionBanner';
import {InvitationBadge} from './InvitationBadge';
import {ListActions} from './ListActions';
import {ADMINISTRATION_ROUTES} from './routes';
import {useInvitations} from './useInvitations';

function InvitationPrompt({pendingUsers, isMailUnconfigured, inviteUsers}) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const userIds = pendingUsers
    .filter(user => !user.invitedAt)
    .map(user => user.userId);
  const count = userIds.length;
  if (isMailUnconfigured) {
    return <MailUnconfiguredBanner />;
  }
  if (count === 0) {
    return null;
  }
  const confirmInvitations = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('users.inviteAll', {count}),
      message: t('users.invitationHint'),
      confirmLabel: t('users.sendNow'),
    });
    if (isConfirmed) {
      await inviteUsers(userIds);
    }
  };
  return (
    <Card>
      <AppText variant="strong">{t('users.uninvited', {count})}</AppText>
      <Button
        isCompact
        variant="secondary"
        icon="email-outline"
        label={t('users.inviteAll', {count})}
        onPress={confirmInvitations}
      />
    </Card>
  );
}

export function UsersScreen({navigation}) {
  const {t} = useTranslation();
  const invitations = useInvitations();
  const [status, setStatus] = useState('active');
  const [search, setSearch] = useState('');

  const renderUser = user => {
    const pendingUser = invitations.pendingUsers.find(
      ({userId}) => userId === user.id,
    );
    return (
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={t('users.summary', {
          role: t(`roles.${user.role}`),
          number: user.employeeNumber,
        })}
        badges={pendingUser && <InvitationBadge pendingUser={pendingUser} />}
        onPress={() =>
          navigation.navigate(ADMINISTRATION_ROUTES.user, {userId: user.id})
        }
      />
    );
  };
  return (
    <Screen
      title={t('users.title')}
      tabs={
        <UnderlineTabs
          tabs={['active', 'disabled'].map(value => ({
            value,
            label: t(`users.tabs.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        <ListActions
          entity="user"
          addLabel={t('users.add')}
          onAdd={() => navigation.navigate(ADMINISTRATION_ROUTES.userForm)}
        />
      }>
      <RecordList
        isGrouped
        query={{entity: 'user', status, search}}
        renderItem={renderUser}
        header={
          <>
            <SearchInput
              value={search}
              onChangeText={setSearch}
              placeholder={t('users.search')}
            />
            <ConnectionBanner />
            {status === 'active' && !search && (
              <InvitationPrompt {...invitations} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="account-off-outline"
            accent="administration"
            title={t('users.noDisabled')}
            message={t('users.noDisabledHint')}
          />
        }
      />
    </Screen>
  );
}
