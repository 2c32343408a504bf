import {useTranslation} from 'react-i18next';
import {getReviewStatus} from '@domain/review';
import {StatusBadge} from './StatusBadge';
import {SyncStateBadge} from './SyncStateBadge';

const APPEARANCES = {
  running: {tone: 'info', icon: 'play'},
  draft: {tone: 'neutral', icon: 'pencil-outline'},
  submitted: {tone: 'info', icon: 'send-outline'},
  approved: {tone: 'success', icon: 'check'},
  rejected: {tone: 'danger', icon: 'undo-variant'},
};

/** The status of a time entry or trip, or its sync state until the server has it. */
export function ReviewStatusBadge({record}) {
  const {t} = useTranslation();
  const status = getReviewStatus(record);
  const badge = (
    <StatusBadge
      {...APPEARANCES[status]}
      label={t(`reviewStatuses.${status}`)}
    />
  );
  if (status === 'running' && record.syncState !== 'failed') {
    return badge;
  }
  return <SyncStateBadge record={record} fallback={badge} />;
}
