import {useTranslation} from 'react-i18next';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {listEntryEvents} from '@domain/time/entryHistory';
import {useRecord} from '@redux/records';
import {useRevisionsQuery} from '@redux/review';
import {EntryEventCard} from './EntryEventCard';

export function EntryHistoryScreen({route}) {
  const {t} = useTranslation();
  const {entryId} = route.params;
  const entry = useRecord('timeEntry', entryId);
  // The version is part of the argument so that a new one fetches the history again.
  const query = useRevisionsQuery(
    {entity: 'timeEntry', id: entryId, version: entry?.version},
    {skip: entry === undefined},
  );
  return (
    <Screen title={t('entryHistory.title')}>
      <QueryBoundary query={query}>
        {revisions => (
          <VirtualList
            items={listEntryEvents(revisions)}
            renderItem={event => <EntryEventCard event={event} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
