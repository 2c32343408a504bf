import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {ROUTES} from '@navigation/routes';
import {shareUnsyncedItems} from '@redux/outbox';
import {selectSyncErrorCode} from '@redux/syncSlice';

/** Explains why sync is paused, if the session has expired or the account is disabled. */
export function AccessBanner() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const errorCode = useSelector(selectSyncErrorCode);
  if (errorCode === 'session_expired') {
    return (
      <Banner
        tone="warning"
        icon="lock-clock"
        message={t('sync.sessionExpired')}
        actionLabel={t('auth.signInAgain')}
        onPress={() => navigation.navigate(ROUTES.reauthenticate)}
      />
    );
  }
  if (errorCode === 'account_disabled') {
    return (
      <Banner
        tone="danger"
        icon="account-off-outline"
        message={t('errors.account_disabled')}
        actionLabel={t('sync.shareUnsent')}
        onPress={() => dispatch(shareUnsyncedItems())}
      />
    );
  }
  return null;
}
