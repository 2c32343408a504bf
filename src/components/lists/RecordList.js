import {useMemo} from 'react';
import {useRecordPages} from '@redux/records';
import {NoSearchResults} from '../feedback/EmptyState';
import {QueryBoundary} from '../feedback/QueryBoundary';
import {VirtualList} from './VirtualList';

/**
 * A `VirtualList` of the records that `query` selects, read one page at a time.
 *
 * @param {{query: import('@storage/RecordReader').RecordQuery}} props Other props go to `VirtualList`.
 */
export function RecordList({query, empty, footer, ...listProps}) {
  const pagesQuery = useRecordPages(query);
  const {data, hasNextPage, fetchNextPage} = pagesQuery;
  const records = useMemo(
    () => data?.pages.flatMap(page => page.records),
    [data],
  );
  return (
    <QueryBoundary query={pagesQuery}>
      {() => (
        <VirtualList
          items={records}
          empty={query.search?.trim() ? <NoSearchResults /> : empty}
          footer={hasNextPage ? null : footer}
          onEndReached={() => hasNextPage && fetchNextPage()}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}
