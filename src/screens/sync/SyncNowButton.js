import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useFormat} from '@hooks/useFormat';
import {useToast} from '@providers/ToastProvider';
import {syncNow} from '@redux/outbox';
import {selectSyncStatus} from '@redux/syncSlice';

export function SyncNowButton(props) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {formatError} = useFormat();
  const {isSyncing} = useSelector(selectSyncStatus);
  const runSync = async () => {
    const error = await dispatch(syncNow());
    showToast(
      error ? formatError(error) : t('sync.finished'),
      error ? 'danger' : 'success',
    );
  };
  return (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={isSyncing}
      onPress={runSync}
      {...props}
    />
  );
}
