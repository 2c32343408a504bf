import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {canEditRecord} from '@domain/review';
import {createDefaultEntry} from '@domain/time/entryForm';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useToday} from '@hooks/useNow';
import {createId} from '@utils/ids';
import {LockedEntry} from './LockedEntry';
import {TimeEntryForm} from './TimeEntryForm';

function NewEntry({date, kind = 'work'}) {
  const user = useCurrentUser();
  const today = useToday();
  const projectId = useDefaultProjectId();
  const [id] = useState(createId);
  if (projectId === undefined) {
    return null;
  }
  const entry = createDefaultEntry({id, user, date: date ?? today, projectId});
  return <TimeEntryForm isNew entry={{...entry, kind}} />;
}

export function TimeEntryScreen({route}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {entryId, endTimeReason, date, kind} = route.params;
  if (!entryId) {
    return <NewEntry date={date} kind={kind} />;
  }
  return (
    <RecordBoundary entity="timeEntry" id={entryId} title={t('time.title')}>
      {entry =>
        canEditRecord(entry, user) ? (
          <TimeEntryForm entry={entry} endTimeReason={endTimeReason} />
        ) : (
          <LockedEntry entry={entry} />
        )
      }
    </RecordBoundary>
  );
}
