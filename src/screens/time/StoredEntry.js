import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {canEditRecord, isLockError, isRecordLocked} from '@domain/review';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useSyncOverviewQuery} from '@redux/outbox';
import {LockBanner} from '@screens/review/LockBanner';
import {RejectionBanner} from '@screens/review/RejectionBanner';
import {DiscardItemButton} from '@screens/sync/DiscardItemButton';
import {EntryDetail} from './EntryDetail';
import {TimeEntryForm} from './TimeEntryForm';
import {useEntryErrorMessage} from './timeEntryPresenter';

function SyncErrorBanner({item: {payload, lastError}}) {
  const {formatError} = useFormat();
  const message = useEntryErrorMessage(payload, lastError);
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      message={message ?? formatError(lastError)}
    />
  );
}

/** Shows an entry as a form if the user may edit it. An administrator unlocks a locked one with Correct. */
export function StoredEntry({entry, endTimeReason, isCorrection}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const failedItem = useSyncOverviewQuery().data?.failedItems.find(
    item => item.payload.id === entry.id,
  );
  const errorBanner = failedItem && <SyncErrorBanner item={failedItem} />;

  if (failedItem && isLockError(failedItem.lastError)) {
    return (
      <EntryDetail
        entry={entry}
        notice={errorBanner}
        footer={<DiscardItemButton item={failedItem} />}
      />
    );
  }
  if (!canEditRecord(entry, user)) {
    return (
      <EntryDetail
        entry={entry}
        notice={
          entry.userId === user.id ? (
            <LockBanner record={entry} />
          ) : (
            <RejectionBanner records={[entry]} />
          )
        }
      />
    );
  }
  if (isRecordLocked(entry) && !isCorrection) {
    return (
      <EntryDetail
        entry={entry}
        footer={
          <Button
            icon="pencil-outline"
            label={t('time.correct')}
            onPress={() => navigation.setParams({isCorrection: true})}
          />
        }
      />
    );
  }
  return (
    <TimeEntryForm
      entry={entry}
      endTimeReason={endTimeReason}
      notice={errorBanner}
    />
  );
}
