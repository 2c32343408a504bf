import {useTranslation} from 'react-i18next';
import {StatusBadge} from './StatusBadge';

const APPEARANCES = {
  pending: {tone: 'warning', icon: 'cloud-upload-outline'},
  failed: {tone: 'danger', icon: 'cloud-alert-outline'},
};

/** Shows that a record is waiting or has failed to sync. A synced one shows `fallback`. */
export function SyncStateBadge({record, fallback = null}) {
  const {t} = useTranslation();
  const appearance = APPEARANCES[record.syncState];
  if (!appearance) {
    return fallback;
  }
  return (
    <StatusBadge {...appearance} label={t(`syncStates.${record.syncState}`)} />
  );
}
