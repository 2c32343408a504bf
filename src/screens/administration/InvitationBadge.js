import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';

/** @param {{pendingUser: {invitedAt?: string}}} props */
export function InvitationBadge({pendingUser}) {
  const {t} = useTranslation();
  return pendingUser.invitedAt ? (
    <StatusBadge tone="info" icon="email-outline" label={t('users.invited')} />
  ) : (
    <StatusBadge
      tone="warning"
      icon="email-off-outline"
      label={t('users.notInvited')}
    />
  );
}
