import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '@providers/ToastProvider';
import {
  sendInvitations,
  useInvitationStatusQuery,
} from '@redux/administration/users';
import {selectIsOnline} from '@redux/syncSlice';

/**
 * Returns the users without a password, and a function that invites users and reports the result.
 * `pendingUsers` is empty and `isMailUnconfigured` false until the server has answered.
 */
export function useInvitations() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOnline = useSelector(selectIsOnline);
  const {data: status, refetch} = useInvitationStatusQuery();

  useEffect(() => {
    if (isOnline) {
      refetch();
    }
  }, [isOnline, refetch]);

  const inviteUsers = async userIds => {
    const failedUserIds = await dispatch(sendInvitations(userIds));
    if (failedUserIds.length > 0) {
      showToast(
        t('users.invitationsFailed', {count: failedUserIds.length}),
        'danger',
      );
    } else {
      showToast(t('users.invitationsSent', {count: userIds.length}));
    }
  };
  return {
    pendingUsers: status?.pendingUsers ?? [],
    isMailUnconfigured: status?.isMailConfigured === false,
    inviteUsers,
  };
}
