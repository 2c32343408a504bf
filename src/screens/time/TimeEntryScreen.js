import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {createDefaultEntry} from '@domain/time/entryForm';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {createId} from '@utils/ids';
import {StoredEntry} from './StoredEntry';
import {TimeEntryForm} from './TimeEntryForm';

/** Hours that an administrator adds for an employee go straight to approval. */
function NewEntry({date, kind = 'work', userId}) {
  const ownId = useCurrentUser().id;
  const user = useRecord('user', userId ?? ownId);
  const today = useToday();
  const ownProjectId = useDefaultProjectId();
  const [id] = useState(createId);
  if (!user || ownProjectId === undefined) {
    return null;
  }
  const entry = {...createDefaultEntry({id, user, date: date ?? today}), kind};
  return (
    <TimeEntryForm
      isNew
      entry={
        user.id === ownId
          ? {...entry, projectId: ownProjectId}
          : {...entry, status: 'submitted'}
      }
    />
  );
}

export function TimeEntryScreen({route}) {
  const {t} = useTranslation();
  const {entryId, ...params} = route.params;
  if (!entryId) {
    return <NewEntry {...params} />;
  }
  return (
    <RecordBoundary entity="timeEntry" id={entryId} title={t('time.title')}>
      {entry => <StoredEntry entry={entry} {...params} />}
    </RecordBoundary>
  );
}
